import type { DiaryEntry, EntrySlot } from '@mesura/domain/diary';
import { useState } from 'react';
import { DayView } from './DayView';
import { EditEntrySheet } from './EditEntrySheet';
import { LogFoodSheet } from './LogFoodSheet';

export function Diary() {
  const [openSlot, setOpenSlot] = useState<EntrySlot | null>(null);
  const [openEntry, setOpenEntry] = useState<DiaryEntry | null>(null);
  return (
    <>
      <DayView isCovered={openSlot !== null} onOpenSlot={setOpenSlot} onOpenEntry={setOpenEntry} />
      {openSlot && <LogFoodSheet slot={openSlot} onClose={() => setOpenSlot(null)} />}
      {openEntry && <EditEntrySheet entry={openEntry} onClose={() => setOpenEntry(null)} />}
    </>
  );
}
