create table notices (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  patient_id uuid references patients on delete cascade,
  appointment_id uuid references appointments on delete cascade,
  content jsonb not null,
  -- In the future for a reminder that is not due yet.
  due_at timestamptz not null,
  -- When a reminder leaves the inbox: at the next reminder, or at the start of its visit.
  expires_at timestamptz,
  read_at timestamptz
);
create index on notices (user_id, due_at);
create index on notices (patient_id);
create index on notices (appointment_id);
