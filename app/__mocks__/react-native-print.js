export default { print: jest.fn(async ({ jobName }) => jobName) };
