/** The server that this copy of the app belongs to. A phone has none, and asks for the address. */
export const ownServer: string | undefined = undefined;
