import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';

const PRIVACY_TOPICS = [
  { topic: 'records', icon: 'lock-outline' },
  { topic: 'calendars', icon: 'calendar-outline' },
  { topic: 'contacts', icon: 'account-outline' },
  { topic: 'holidays', icon: 'earth' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader kind="pushed" title={t('more.About.title')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Image aria-hidden source={require('../../assets/images/logo.png')} style={styles.logo} />
          <AppText variant="header">{Constants.expoConfig?.name}</AppText>
          <AppText color="secondaryText">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
        <Section title={t('settings.privacy.title')} footer={t('settings.credits')}>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <ListRow
              key={topic}
              leading={<IconTile name={icon} />}
              title={t(`settings.privacy.${topic}.title`)}
              subtitle={t(`settings.privacy.${topic}.text`)}
            />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: SPACING.sm },
  logo: { width: 80, height: 80, marginBottom: SPACING.md },
});
