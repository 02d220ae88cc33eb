create table meal_plans (
  patient_id uuid not null references patients on delete cascade
);

create table plan_drafts (
  patient_id uuid not null references patients on delete cascade
);
