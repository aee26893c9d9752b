import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { MARKER_COLORS, SPACING } from '@/constants/theme';

import { MarkerSwatch } from './MarkerSwatch';

const [YELLOW, , , PINK, VIOLET, BLUE, , , , SLATE] = MARKER_COLORS;
const SAMPLE_MARKERS = [
  { color: YELLOW.fill, style: 'fill' },
  { color: VIOLET.fill, style: 'outline' },
  { color: PINK.fill, style: 'dot' },
  { color: BLUE.fill, style: 'underline' },
  { color: SLATE.fill, style: 'strike' },
] as const;

export function NoMarkersState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        title={t('markers.empty.title')}
        message={t('markers.empty.message')}
        illustration={
          <View style={styles.samples}>
            {SAMPLE_MARKERS.map((marker) => (
              <Card key={marker.style} style={styles.sample}>
                <MarkerSwatch marker={marker} size={28} />
              </Card>
            ))}
          </View>
        }
      >
        <Button
          label={t('markers.empty.action')}
          onPress={() => navigation.navigate('MarkerForm', {})}
        />
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  samples: { flexDirection: 'row', gap: SPACING.sm },
  sample: { padding: 10 },
});
