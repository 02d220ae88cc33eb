import { planRoutes, type PlanVersion } from '@mesura/domain/plans';
import { View } from 'react-native';
import { IconButton } from '..';
import { useIsOffline } from '../../api/ConnectionProvider';
import { layoutStyles } from '../../constants/layoutStyles';
import { useExportDefaults } from '../../hooks/useExportDefaults';
import { useFileActions } from '../../hooks/useFileActions';
import { useTranslation } from '../../i18n/LanguageProvider';

/** Prints or shares a published plan with its shopping list. */
export function PlanFileButtons({ version }: { version: PlanVersion }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { printFile, shareFile } = useFileActions();
  const { getPdfOptions } = useExportDefaults();
  const buildRequest = () => ({ params: { id: version.patientId, planId: version.id }, query: getPdfOptions() });
  return (
    <View style={layoutStyles.row}>
      <IconButton
        icon="printer-outline"
        label={t('plans.print')}
        disabled={isOffline}
        onPress={() => printFile(planRoutes.getPdf, buildRequest())}
      />
      <IconButton
        icon="export-variant"
        label={t('plans.exportPdf')}
        disabled={isOffline}
        onPress={() => shareFile(planRoutes.getPdf, buildRequest())}
      />
    </View>
  );
}
