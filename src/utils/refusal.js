/**
 * A failure with a cause that the user can read. Edits and parsers return one;
 * services throw one. `messageKey` is a namespaced i18next key and `params` are
 * its interpolation values.
 */
export class Refusal extends Error {
  constructor(messageKey, params = {}, options = undefined) {
    super(`${messageKey} ${JSON.stringify(params)}`, options);
    this.name = 'Refusal';
    this.messageKey = messageKey;
    this.params = params;
  }
}

export const isRefusal = value => value instanceof Refusal;
