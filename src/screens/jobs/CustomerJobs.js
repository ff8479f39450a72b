export function CustomerJobs() {
  return null;
}
