export const authSubject = [
  'alter table users add column auth_subject',
  'update users set auth_subject = id where email is not null',
];
