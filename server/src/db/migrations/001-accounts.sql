create table users (
  id uuid primary key default gen_random_uuid(),
  role text not null check (role in ('nutritionist', 'patient')),
  email text not null unique check (email = lower(email)),
  name text not null,
  password_hash text not null,
  language text not null check (language in ('en', 'es')),
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index on sessions (user_id);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash bytea not null,
  expires_at timestamptz not null,
  attempt_count integer not null default 0
);

create table throttles (
  key_hash bytea primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table practices (
  nutritionist_id uuid primary key references users on delete cascade,
  practice_name text not null,
  time_zone text not null,
  slot_minutes integer not null default 30,
  work_hours jsonb not null default '{
    "mon": ["09:00", "18:00"], "tue": ["09:00", "18:00"], "wed": ["09:00", "18:00"],
    "thu": ["09:00", "18:00"], "fri": ["09:00", "18:00"]
  }',
  breaks jsonb not null default '[]',
  time_off jsonb not null default '[]',
  subscription_plan text check (subscription_plan in ('monthly', 'annual')),
  subscription_ends_at timestamptz,
  check ((subscription_plan is null) = (subscription_ends_at is null))
);

-- The primary key makes a repeated payment notification a no-op.
create table payments (
  reference text primary key,
  nutritionist_id uuid references practices on delete set null,
  plan_id text not null,
  recorded_at timestamptz not null
);
create index on payments (nutritionist_id);
