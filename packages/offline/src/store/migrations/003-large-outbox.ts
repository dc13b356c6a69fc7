export const largeOutbox = [
  `create index outbox_in_list_order on outbox (state != 'rejected', position)`,
  `create index outbox_in_trouble on outbox (position) where state = 'rejected' or tries > 0`,
  'alter table layers add column awaits_echo integer not null default 0',
  `update layers set awaits_echo = 1
    where exists (select 1 from json_each(overlays) where value ->> 'state' = 'accepted')`,
  'create index layers_awaiting_echo on layers (key) where awaits_echo = 1',
];
