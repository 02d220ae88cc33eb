create table visit_notes (
  patient_id uuid not null references patients on delete cascade
);

create table diary_comments (
  patient_id uuid not null references patients on delete cascade
);
