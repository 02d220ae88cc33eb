create table diary_entries (
  id uuid primary key,
  patient_id uuid not null references patients on delete cascade,
  author_id uuid,
  date date not null,
  meal text not null check (meal in ('breakfast', 'lunch', 'dinner', 'snack')),
  food_name text not null,
  source_id text,
  grams numeric not null check (grams between 1 and 5000),
  kcal numeric not null check (kcal >= 0),
  protein_g numeric,
  carbs_g numeric,
  fat_g numeric,
  per100g json,
  portion json,
  edited_at timestamptz not null
);
create index on diary_entries (patient_id, date);

-- Makes a deletion final. It is keyed by account, so that nobody can block another patient's id.
create table diary_tombstones (
  user_id uuid not null references users on delete cascade,
  entry_id uuid not null,
  primary key (user_id, entry_id)
);

create table plan_targets (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  start_date date not null,
  daily_kcal integer not null,
  protein_g numeric,
  carbs_g numeric,
  fat_g numeric,
  set_by uuid references users on delete set null
);
create index on plan_targets (patient_id, start_date);
create index on plan_targets (set_by);
