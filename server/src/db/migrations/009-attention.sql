create table attention_snoozes (
  patient_id uuid not null references patients on delete cascade,
  kind text not null,
  -- The first day on which the reason shows again.
  snoozed_until date not null,
  primary key (patient_id, kind)
);

create table archived_patients (
  patient_id uuid primary key references patients on delete cascade,
  archived_at timestamptz not null
);
