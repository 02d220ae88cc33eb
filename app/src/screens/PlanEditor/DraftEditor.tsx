import { useState, useSyncExternalStore } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner, Screen, useBottomInset, useColumnStyle } from '../../components';
import { MealGrid } from '../../components/plan/MealGrid';
import { layoutStyles } from '../../constants/layoutStyles';
import { useIsWide } from '../../hooks/useIsWide';
import { useTranslation } from '../../i18n/LanguageProvider';
import { AllergyPill } from '../Evaluation';
import { MoreActionsButton } from './MoreActionsButton';
import type { DraftState } from './draftStore';
import { useEditor } from './editorContext';
import { EditorHeader } from './EditorHeader';
import { FitBanner } from './FitBanner';
import { FitTargetSheet } from './FitTargetSheet';
import { MainActions } from './MainActions';
import { MealEditor } from './MealEditor';
import { MenuToolbar } from './MenuToolbar';
import { NotesCard } from './NotesCard';
import { NoteSheet } from './NoteSheet';
import { PublishSheet } from './PublishSheet';
import { SaveErrorBanner } from './SaveErrorBanner';
import { styles } from './styles';
import { TotalsCard } from './TotalsCard';
import { useFit } from './useFit';

function getSaveStatus({ isSaved, error }: DraftState): 'saved' | 'saving' | 'failed' {
  if (error) {
    return 'failed';
  }
  return isSaved ? 'saved' : 'saving';
}

export function DraftEditor() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const columnStyle = useColumnStyle();
  const paddingBottom = useBottomInset();
  const { store, content, target } = useEditor();
  const draftState = useSyncExternalStore(store.subscribe, store.getState);
  const { lastFit, applyFit } = useFit();
  const [menuId, setMenuId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'target' | 'notes' | 'publish' | null>(null);
  const menu = content.menus.find(({ id }) => id === menuId) ?? content.menus[0];
  if (!menu) {
    return null;
  }
  const menuBeforeFit = lastFit?.previousContent.menus.find(({ id }) => id === menu.id);
  const closeSheet = () => setOpenSheet(null);

  const mainActions = (
    <MainActions
      onFit={() => (target ? applyFit(target) : setOpenSheet('target'))}
      onPublish={() => setOpenSheet('publish')}
    />
  );
  const fitBanner = lastFit && <FitBanner fit={lastFit} />;
  const totals = <TotalsCard menu={menu} onEditTarget={() => setOpenSheet('target')} />;
  const notes = <NotesCard onEdit={() => setOpenSheet('notes')} />;
  const header = (
    <>
      <EditorHeader status={t(`planEditor.saveStatus.${getSaveStatus(draftState)}`)}>
        {isWide && mainActions}
        <MoreActionsButton />
      </EditorHeader>
      <SaveErrorBanner error={draftState.error} />
    </>
  );

  return (
    <Screen header={header}>
      <View style={[columnStyle, styles.panes]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={layoutStyles.fill}
          contentContainerStyle={styles.paneContent}
        >
          {!isWide && <AllergyPill />}
          <MenuToolbar menu={menu} onSelect={setMenuId} />
          {menu.items.length === 0 && <Banner message={t('planEditor.emptyMenu')} />}
          {!isWide && totals}
          <MealGrid
            key={menu.id}
            renderMeal={(meal) => <MealEditor menu={menu} meal={meal} menuBeforeFit={menuBeforeFit} />}
          />
          {!isWide && notes}
        </ScrollView>
        {isWide && (
          <ScrollView style={styles.sidePane} contentContainerStyle={styles.paneContent}>
            <AllergyPill />
            {totals}
            {fitBanner}
            {notes}
          </ScrollView>
        )}
      </View>
      {!isWide && (
        <View style={[styles.bottomBar, { paddingBottom }]}>
          {fitBanner}
          {mainActions}
        </View>
      )}
      {openSheet === 'target' && <FitTargetSheet onFit={applyFit} onClose={closeSheet} />}
      {openSheet === 'publish' && <PublishSheet onClose={closeSheet} />}
      {openSheet === 'notes' && (
        <NoteSheet
          title={t('plans.notes')}
          note={content.notes}
          onSave={(note) => store.setContent({ ...content, notes: note })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
