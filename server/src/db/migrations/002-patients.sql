create table patients (
  id uuid primary key default gen_random_uuid(),
  nutritionist_id uuid references practices on delete set null,
  user_id uuid unique references users on delete set null,
  name text not null,
  email text,
  phone text,
  birth_date date,
  sex text check (sex in ('female', 'male', 'other')),
  invite_code text,
  invite_expires_at timestamptz,
  linked_at timestamptz,
  arrived_by_transfer boolean not null default false,
  created_at timestamptz not null,
  constraint patients_has_holder check (nutritionist_id is not null or user_id is not null),
  check ((invite_code is null) = (invite_expires_at is null)),
  check (invite_code is null or user_id is null)
);
create index on patients (nutritionist_id);
create unique index on patients (invite_code) where invite_code is not null;

-- All that a practice keeps of a patient who transferred out.
create table former_patients (
  nutritionist_id uuid not null references practices on delete cascade,
  patient_id uuid not null references patients on delete cascade,
  name text not null,
  primary key (nutritionist_id, patient_id)
);
create index on former_patients (patient_id);

create table transfer_logs (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients on delete cascade,
  from_nutritionist_id uuid references practices on delete set null,
  to_nutritionist_id uuid references practices on delete set null,
  at timestamptz not null
);
create index on transfer_logs (patient_id);

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  actor_id uuid references users on delete set null,
  actor_name text not null,
  action text not null,
  details jsonb not null,
  at timestamptz not null
);
create index on audit_entries (patient_id);
create index on audit_entries (actor_id);
