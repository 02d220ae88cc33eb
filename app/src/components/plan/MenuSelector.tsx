import { formatWeekdays, type Menu } from '@mesura/domain/plans';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText, ChipGroup } from '..';
import { layoutStyles } from '../../constants/layoutStyles';
import { useLanguage, useTranslation } from '../../i18n/LanguageProvider';

interface MenuSelectorProps extends PropsWithChildren {
  menus: Menu[];
  selectedMenu: Menu;
  onSelect(menuId: string): void;
}

/** A chip for each menu, above the weekdays of the selected one. `children` are actions at the end of the row. */
export function MenuSelector({ menus, selectedMenu, onSelect, children }: MenuSelectorProps) {
  const { t } = useTranslation();
  const weekdays = formatWeekdays(selectedMenu.weekdays, useLanguage());
  const options = menus.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <View>
      <ChipGroup label={t('plans.menus')} options={options} value={selectedMenu.id} onChange={onSelect} />
      <View style={layoutStyles.row}>
        <AppText variant="small" color={weekdays ? 'secondary' : 'warning'} style={layoutStyles.fill}>
          {weekdays || t('plans.noWeekday')}
        </AppText>
        {children}
      </View>
    </View>
  );
}
