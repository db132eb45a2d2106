export default `
alter table alert add unique (academy_id, id);
alter table message
  add alert_id uuid,
  add foreign key (academy_id, alert_id) references alert (academy_id, id);
`;
