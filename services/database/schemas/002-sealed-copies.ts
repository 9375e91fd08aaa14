export const sealedCopies = `
-- What the device had sent when it was cleared, as only the server can read it. It outlives sign-out.
CREATE TABLE sealed_copies (
  position INTEGER PRIMARY KEY,
  business_id TEXT NOT NULL,
  epoch TEXT NOT NULL,
  sealed_at INTEGER NOT NULL,
  body TEXT NOT NULL
);
`;
