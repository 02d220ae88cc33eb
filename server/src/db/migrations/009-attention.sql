create table attention_snoozes (
  patient_id uuid not null references patients on delete cascade
);

create table archived_patients (
  patient_id uuid not null references patients on delete cascade
);
