// Tests create databases, start processes and encode large images.
jest.setTimeout(60_000);
