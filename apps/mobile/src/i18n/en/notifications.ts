export const notifications = {
  channel: 'Assigned requests',
  assigned: (service: string, household: string) =>
    `New request assigned: ${service} – ${household}`,
};
