export default `
-- Whether a consent to location also covers a position every second. Null until the person is asked.
alter table app_user add column live_consent boolean;
`;
