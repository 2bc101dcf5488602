import { getFunctionsUrl } from '@/dev/common/addresses';
import { postJson } from '@/dev/common/postJson';

interface JobSummary {
  name: string;
  schedule: string;
}

const JOB_ENDPOINT_URL = `${getFunctionsUrl()}/devJobs`;

export async function listJobs(): Promise<JobSummary[]> {
  const response = await fetch(JOB_ENDPOINT_URL);
  if (!response.ok) throw new Error(`Listing the jobs failed with status ${response.status}`);
  return response.json();
}

/** Returns the HTTP status: 204, 404 for an unknown `name`, or 500 if the job threw. */
export async function runJob(name: string): Promise<number> {
  return (await postJson(JOB_ENDPOINT_URL, { name })).status;
}

function isDaily({ schedule }: JobSummary): boolean {
  const [, hourField] = schedule.split(' ');
  return hourField !== '*';
}

/** Runs the jobs that production runs once a day, or all the others. Jobs are idempotent. */
export async function runJobGroup(group: 'daily' | 'frequent'): Promise<void> {
  const jobs = (await listJobs()).filter((job) => isDaily(job) === (group === 'daily'));
  for (const { name } of jobs) {
    const status = await runJob(name);
    if (status !== 204) console.warn(`Job ${name} failed with status ${status}`);
  }
}
