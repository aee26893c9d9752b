import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Dialog, dialogStyles } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Touchable } from '@/components/ui/Touchable';
import {
  useRemoveHolidayCountry,
  useToggleHolidayCountry,
} from '@/hooks/holidays/use-holiday-countries';
import { useDialogExit } from '@/hooks/use-dialog-exit';
import { useLocale } from '@/hooks/use-locale';
import type { HolidayCountry } from '@/types/holidays';
import { getCountryName } from '@/utils/holidays/countries';

import { CountryFlag } from './CountryFlag';

/** The name opens the country's actions; the switch beside it is a control of its own. */
export function CountryRow({ country }: { readonly country: HolidayCountry }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const navigation = useNavigation();
  const toggleCountry = useToggleHolidayCountry();
  const removeCountry = useRemoveHolidayCountry();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { exitProps, runAfterExit } = useDialogExit();
  const closeDialog = (): void => setIsDialogOpen(false);

  const name = getCountryName(country.countryCode, language);
  const regionName = country.regionName ?? country.region ?? t('holidays.nationwide');
  const fullName = `${name}, ${regionName}`;

  return (
    <View style={styles.row}>
      <View style={styles.name}>
        <ListRow
          aria-label={t('holidays.editCountry', { country: fullName })}
          title={name}
          subtitle={regionName}
          leading={<CountryFlag countryCode={country.countryCode} />}
          trailing={<Icon name="dots-horizontal" size={20} color="secondaryText" />}
          onPress={() => setIsDialogOpen(true)}
        />
      </View>
      <Touchable
        role="switch"
        aria-label={fullName}
        aria-checked={country.enabled}
        onPress={() => toggleCountry(country)}
        style={styles.switch}
      >
        <SwitchIndicator isOn={country.enabled} />
      </Touchable>
      {isDialogOpen && (
        <Dialog {...exitProps} title={name} onClose={closeDialog}>
          <ScrollView style={dialogStyles.rows}>
            <ListRow
              title={t('holidays.changeRegion')}
              subtitle={regionName}
              leading={<Icon name="map-marker-outline" />}
              onPress={() =>
                runAfterExit(() => {
                  closeDialog();
                  navigation.navigate('CountryPicker', { holidayCountryId: country.id });
                })
              }
            />
            <ListRow
              title={t('holidays.removeCountry')}
              titleColor="danger"
              leading={<Icon name="trash-can-outline" color="danger" />}
              onPress={() => {
                closeDialog();
                removeCountry(country);
              }}
            />
          </ScrollView>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  name: { flex: 1 },
  switch: { justifyContent: 'center', paddingRight: 14 },
});
