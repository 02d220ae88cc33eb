-- Only a correction of allergens changes a published version. The one with the highest entry_order is in force.
create table meal_plans (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  author_name text not null,
  start_date date not null,
  published_at timestamptz not null,
  content jsonb not null,
  reviewed_allergies jsonb not null
);
create index on meal_plans (patient_id, entry_order);

create table plan_drafts (
  patient_id uuid primary key references patients on delete cascade,
  content jsonb not null,
  revision uuid not null,
  editor_id uuid not null,
  updated_at timestamptz not null
);

create table plan_templates (
  id uuid primary key default gen_random_uuid(),
  nutritionist_id uuid not null references practices on delete cascade,
  name text not null,
  menu_count integer not null,
  average_kcal integer not null,
  content jsonb not null
);
create index on plan_templates (nutritionist_id);

create table own_foods (
  id uuid primary key,
  nutritionist_id uuid not null references practices on delete cascade,
  definition jsonb not null
);
create index on own_foods (nutritionist_id);
