/** Advisory lock keys, which PostgreSQL scopes to one database. */
export const LOCKS = { migrate: 7001, load: 7002, facts: 7003 };
