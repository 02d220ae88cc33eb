export interface PlanTables {
  mealPlans: { patientId: string };
  planDrafts: { patientId: string };
}
