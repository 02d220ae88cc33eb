export interface AttentionTables {
  attentionSnoozes: { patientId: string };
  archivedPatients: { patientId: string };
}
