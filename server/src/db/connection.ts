import pg from 'pg';

/** Short waits, so that an outage is a quick refusal and a lost client holds no lock for long. */
export function connectionConfig(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: 'chulgo',
    connectionTimeoutMillis: 3_000,
    statement_timeout: 8_000,
    idle_in_transaction_session_timeout: 10_000,
    keepAlive: true,
    // The defaults suit spinning disks and long reports. Here they choose slower plans.
    options: '-c random_page_cost=1.1 -c jit=off -c DateStyle=ISO',
  };
}

export function createPool(
  connectionString: string,
  config: pg.PoolConfig,
): pg.Pool {
  // A broken connection fails its queries, and the pool then replaces it.
  const ignore = () => {};
  return new pg.Pool({ ...connectionConfig(connectionString), ...config })
    .on('error', ignore)
    .on('connect', client => client.on('error', ignore));
}
