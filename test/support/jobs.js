// Works jobs through the API and the public pages.
export const TEN_IN_SHANGHAI = '2030-03-04T02:00:00.000Z';

export const addJob = (person, customer, fields) =>
  person.post('/jobs', {
    type: 'repair',
    storeId: person.storeId,
    customerId: customer.id,
    ...fields,
  });

export const takeStep = (person, job, step, body) =>
  person.post(`/jobs/${job.id}/${step}`, body);

export const schedule = (manager, job, technician = manager, fields = {}) =>
  takeStep(manager, job, 'schedule', {
    technicianId: technician.user.id,
    scheduledAt: TEN_IN_SHANGHAI,
    ...fields,
  });

export async function addDoneJob(
  manager,
  customer,
  { technician = manager, ...completion } = {},
) {
  const job = await addJob(manager, customer);
  await schedule(manager, job, technician);
  return takeStep(technician, job, 'complete', { fee: '0', ...completion });
}

/** Opens a public page or, given a `form`, sends it. Answers `{ status, headers, html }`. */
export async function visit(server, url, form) {
  const response = await fetch(
    server.url + new URL(url).pathname,
    form && { method: 'POST', body: new URLSearchParams(form) },
  );
  const { status, headers } = response;
  return { status, headers, html: await response.text() };
}
