export interface VisitTables {
  visitNotes: { patientId: string };
  diaryComments: { patientId: string };
}
