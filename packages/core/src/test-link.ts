/** What follows the `#` in the link of `gateway test`. It has a real token's length and alphabet. */
export const TEST_LINK_TOKEN = 'link-test_0123456789_abcdefghij_ABCDEFGHIJ-';
