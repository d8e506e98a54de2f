import pg from 'pg';

export const PREPARE_IDENTITY = `prepare identify (uuid, text) as select set_config('role', identify($1, $2), true)`;

/**
 * A query that first takes on an identity. Both statements precede one Sync, so they are one transaction and
 * one round trip. Should the first fail, the connection's idle role can read nothing.
 */
export class IdentifiedQuery extends pg.Query {
  #identity;
  #identified = false;

  constructor(identity, { name, text, values }, callback) {
    // pg copies a config object slowly, and takes these as they are.
    super(text, values, callback);
    this.name = name;
    this.queryMode = 'extended';
    this.#identity = identity;
  }

  prepare(connection) {
    connection.bind({ statement: 'identify', values: this.#identity });
    connection.execute({});
    super.prepare(connection);
  }

  handleDataRow(message) {
    if (this.#identified) super.handleDataRow(message);
  }

  handleCommandComplete(message, connection) {
    if (this.#identified) super.handleCommandComplete(message, connection);
    this.#identified = true;
  }

  handleError(error, connection) {
    // pg would go on believing that the statement it never got to parse is prepared.
    if (!this.#identified && !connection.parsedStatements[this.name])
      delete connection.submittedNamedStatements[this.name];
    super.handleError(error, connection);
  }
}
