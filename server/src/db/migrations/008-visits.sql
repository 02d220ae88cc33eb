-- Neither table is unique by patient and date, so merging two records in a transfer keeps every row.

create table visit_notes (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  author_id uuid references users on delete set null,
  author_name text not null,
  date date not null,
  body text not null,
  corrected_at timestamptz
);
create index on visit_notes (patient_id, date);
create index on visit_notes (author_id);

create table diary_comments (
  id uuid primary key default gen_random_uuid(),
  entry_order bigint generated always as identity,
  patient_id uuid not null references patients on delete cascade,
  author_id uuid references users on delete set null,
  author_name text not null,
  date date not null,
  body text not null
);
create index on diary_comments (patient_id, date);
create index on diary_comments (author_id);
