// A render of the whole app would otherwise open a real WebSocket.
jest.mock("socket.io-client", () => ({ io: jest.requireActual("./fake-socket").createFakeSocket }));
