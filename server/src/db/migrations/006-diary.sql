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

-- Applies a sync batch to the record of caller_id in one round trip. Returns the ids that belong to another record,
-- or null when the caller has no record. A single statement would not do: its snapshot predates the wait for the row
-- lock, so it would miss a concurrent tombstone.
create function sync_diary_entries(caller_id uuid, upserts json, deleted_ids uuid[]) returns uuid[]
language plpgsql as $$
declare
  record_id uuid;
  deleted_id uuid;
  entry diary_entries;
  foreign_ids uuid[] := '{}';
begin
  -- Serializes with a transfer, an unlink and the caller's other devices.
  select id into record_id from patients where user_id = caller_id for no key update;
  if not found then
    return null;
  end if;

  foreach deleted_id in array deleted_ids loop
    if exists (select from diary_entries where id = deleted_id and patient_id <> record_id) then
      foreign_ids := foreign_ids || deleted_id;
    else
      delete from diary_entries where id = deleted_id and patient_id = record_id;
      insert into diary_tombstones values (caller_id, deleted_id) on conflict do nothing;
    end if;
  end loop;

  for entry in select * from json_populate_recordset(null::diary_entries, upserts) loop
    continue when exists (select from diary_tombstones where user_id = caller_id and entry_id = entry.id);
    entry.patient_id := record_id;
    entry.author_id := caller_id;
    insert into diary_entries as stored values (entry.*)
    on conflict (id) do update set
      date = excluded.date,
      meal = excluded.meal,
      food_name = excluded.food_name,
      source_id = excluded.source_id,
      grams = excluded.grams,
      kcal = excluded.kcal,
      protein_g = excluded.protein_g,
      carbs_g = excluded.carbs_g,
      fat_g = excluded.fat_g,
      per100g = excluded.per100g,
      portion = excluded.portion,
      edited_at = excluded.edited_at
    where stored.patient_id = record_id and stored.edited_at < excluded.edited_at;
    continue when found;
    if exists (select from diary_entries where id = entry.id and patient_id <> record_id) then
      foreign_ids := foreign_ids || entry.id;
    end if;
  end loop;

  return foreign_ids;
end;
$$;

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
