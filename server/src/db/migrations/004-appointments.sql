create extension if not exists btree_gist;

create table appointments (
  id uuid primary key default gen_random_uuid(),
  patient_id uuid not null references patients on delete cascade,
  -- Null once the patient has left that practice: the visit stays in the file and leaves the agenda.
  nutritionist_id uuid references practices on delete set null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  duration_min integer not null check (duration_min between 15 and 120),
  note text,
  status text not null check (status in ('scheduled', 'rescheduled', 'cancelled', 'done', 'noShow')),
  changed_by text check (changed_by in ('nutritionist', 'patient')),
  -- The SEQUENCE of the calendar event.
  revision integer not null default 0,
  -- True once the nutritionist has been emailed the calendar event, which every later change must then update.
  is_in_nutritionist_calendar boolean not null default false,
  -- Null once the day-before email is queued, and for a visit that gets none.
  reminder_mail_due_at timestamptz,
  check (ends_at - starts_at = make_interval(mins => duration_min)),
  constraint appointments_no_overlap
    exclude using gist (nutritionist_id with =, tstzrange(starts_at, ends_at) with &&) where (status <> 'cancelled')
);
create index on appointments (nutritionist_id, starts_at);
create index on appointments (patient_id, starts_at);
create index on appointments (reminder_mail_due_at) where reminder_mail_due_at is not null;
