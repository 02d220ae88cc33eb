create table measurements (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  date date not null,
  weight_kg numeric not null check (weight_kg between 2 and 400),
  height_cm numeric not null check (height_cm between 50 and 250),
  waist_cm numeric,
  hip_cm numeric,
  body_fat_pct numeric,
  bmi numeric not null,
  source text not null default 'visit' check (source in ('visit', 'scale')),
  -- The transaction's time: the rows of one import share it. It is compared only with goals.recorded_at and itself.
  recorded_at timestamptz not null default now()
);
create index on measurements (patient_id, date, entry_order);

create table goals (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  metric text not null check (metric in ('weightKg', 'waistCm', 'bodyFatPct', 'bmi')),
  start_value numeric not null,
  target_value numeric not null check (target_value <> start_value),
  start_date date not null,
  deadline date,
  dropped_at timestamptz,
  -- When the current target was set.
  recorded_at timestamptz not null default now(),
  created_at timestamptz not null
);
create index on goals (patient_id);

create table evaluations (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  author_id uuid references users on delete set null,
  author_name text not null,
  date date not null,
  habits jsonb not null,
  clinical_history jsonb not null,
  is_transfer_merge boolean not null default false,
  created_at timestamptz not null
);
create index on evaluations (patient_id, date, entry_order);
create index on evaluations (author_id);

create table recommendations (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  author_id uuid references users on delete set null,
  author_name text not null,
  title text not null,
  body text not null,
  published_at timestamptz not null,
  corrected_at timestamptz
);
create index on recommendations (patient_id);
create index on recommendations (author_id);
