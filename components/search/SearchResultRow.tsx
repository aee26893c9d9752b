import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { MarkerSwatch } from '@/components/markers/MarkerSwatch';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MARKER_COLORS, SPACING } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/use-locale';
import { useTheme } from '@/hooks/use-theme';
import type { SearchEntry } from '@/types/search';
import { buildSnippet } from '@/utils/search/snippet';

const ICONS = {
  birthdays: { name: 'cake-variant-outline', color: 'birthday' },
  holidays: { name: 'flag-variant-outline', color: 'danger' },
  notes: { name: 'note-text-outline', color: 'secondaryText' },
  events: { name: 'calendar-blank-outline', color: 'accent' },
} as const;
const ICON_SIZE = 22;

interface SearchResultRowProps {
  readonly entry: SearchEntry;
  readonly terms: readonly string[];
  readonly onOpen: (entry: SearchEntry) => void;
}

export function SearchResultRow({ entry, terms, onOpen }: SearchResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeading } = useDateFormatter();
  const { colors } = useTheme();
  const snippet = buildSnippet(entry.text, terms);
  const subtitle = entry.date ? formatHeading(entry.date, 'full') : t('search.unusedMarker');

  return (
    <Touchable
      aria-label={`${snippet.map(({ text }) => text).join('')}, ${subtitle}`}
      onPress={() => onOpen(entry)}
      style={styles.row}
    >
      {entry.kind === 'markers' ? (
        <MarkerSwatch marker={entry.marker} size={ICON_SIZE} />
      ) : (
        <Icon {...ICONS[entry.kind]} size={ICON_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant={entry.kind === 'notes' ? 'body' : 'row'} numberOfLines={2}>
          {snippet.map(({ text, isMatch }, index) => (
            <Text key={index} style={isMatch && [styles.match, { color: colors.onMarker }]}>
              {text}
            </Text>
          ))}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  match: { backgroundColor: MARKER_COLORS[0].fill },
});
