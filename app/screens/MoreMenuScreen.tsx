import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import type { MoreStackParams } from '@/types/navigation';

interface MenuRowProps {
  readonly route: Exclude<keyof MoreStackParams, 'MoreMenu'>;
  readonly icon: IconName;
}

function MenuRow({ route, icon }: MenuRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      hasChevron
      title={t(`more.${route}.title`)}
      subtitle={t(`more.${route}.subtitle`)}
      leading={<IconTile name={icon} />}
      onPress={() => navigation.navigate(route)}
    />
  );
}

export function MoreMenuScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader kind="tab" title={t('common.tabs.More')} />
      <ScrollContent>
        <Section>
          <MenuRow route="Holidays" icon="earth" />
          <MenuRow route="Birthdays" icon="cake-variant-outline" />
        </Section>
        <Section>
          <MenuRow route="Settings" icon="tune-variant" />
          <MenuRow route="Backup" icon="archive-arrow-down-outline" />
          <MenuRow route="About" icon="information-outline" />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
