export const JOB_HEARTBEATS_MIGRATION = `
  create table job_heartbeats (
    job_id bigint primary key,
    recorded_at timestamptz not null
  );
`;
