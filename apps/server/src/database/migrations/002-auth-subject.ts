export const authSubject = [
  'alter table users add column auth_subject text',
  'update users set auth_subject = id',
];
