import { once } from "node:events";
import { createServer } from "node:net";
import { posix } from "node:path";
import { createInterface } from "node:readline";
import { noop } from "es-toolkit";
import { FTP_LOGIN } from "../../dev/ftpStandIn";
import { listenOnLoopback } from "../../dev/network";

/** An in-memory FTP server whose reply to any command a test can replace. */
export class FakeFtpServer {
  port = 0;
  files = new Map();
  sockets = new Set();
  commands = [];
  connectionLimit = Infinity;
  peakConnectionCount = 0;
  greeting = "220 Ready";
  /** Handlers by command. One that returns false leaves the command to the default handler. */
  overrides = {};

  #writeCount = 0;
  #server = createServer({ noDelay: true }, (socket) => this.#runSession(socket).catch(noop));

  #handlers = {
    USER: (session) => session.reply("331 Password required"),
    PASS: (session, password) =>
      session.reply(password === FTP_LOGIN.password ? "230 Logged in" : "530 Login incorrect."),
    FEAT: (session) => session.reply("211-Features\r\n MLST type*;size*;modify*;\r\n211 End"),
    TYPE: (session) => session.reply("200 OK"),
    PWD: (session) => session.reply(`257 "${session.directory}"`),
    CWD: (session, path) => {
      const directory = posix.resolve(session.directory, path);
      if (directory !== "/" && this.formatListing(directory) === "") {
        return session.reply("550 No such directory");
      }
      session.directory = directory;
      session.reply("250 OK");
    },
    EPSV: async (session) => {
      const dataServer = createServer((socket) => socket.on("error", noop)).unref();
      session.dataSocket = once(dataServer, "connection").then(([socket]) => {
        dataServer.close();
        return socket;
      });
      session.reply(`229 Passive mode (|||${await listenOnLoopback(dataServer)}|)`);
    },
    MLSD: (session) => session.transfer(this.formatListing(session.directory)),
    RETR: (session, path) =>
      this.files.has(path)
        ? session.transfer(this.files.get(path).content)
        : session.reply("550 No such file"),
  };

  async start() {
    this.port = await listenOnLoopback(this.#server);
  }

  stop() {
    this.#server.close();
    for (const socket of this.sockets) socket.destroy();
  }

  /** Each write has a later modified time than the one before it. */
  writeFile(path, content) {
    const modifiedAt = new Date(Date.UTC(2026, 0, 1, 0, 0, this.#writeCount++));
    this.files.set(posix.resolve("/", path), { content: Buffer.from(content), modifiedAt });
  }

  getArguments(command) {
    return this.commands
      .filter((entry) => entry.command === command)
      .map((entry) => entry.argument);
  }

  formatListing(directory) {
    const prefix = posix.join(directory, "/");
    const lines = [...this.files]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, { content, modifiedAt, size = content.length }]) => {
        const [name, ...descendants] = path.slice(prefix.length).split("/");
        if (descendants.length > 0) return `type=dir; ${name}\r\n`;
        const modify = modifiedAt.toISOString().replace(/\D/g, "").slice(0, 14);
        return `type=file;size=${size};modify=${modify}; ${name}\r\n`;
      });
    return [...new Set(lines)].join("");
  }

  async #runSession(socket) {
    socket.on("error", noop);
    if (this.sockets.size >= this.connectionLimit) {
      return socket.end("421 There are too many connections from your internet address.\r\n");
    }
    this.sockets.add(socket);
    this.peakConnectionCount = Math.max(this.peakConnectionCount, this.sockets.size);
    socket.on("close", () => this.sockets.delete(socket));

    const session = createSession(socket);
    session.reply(this.greeting);
    for await (const line of createInterface({ input: socket, crlfDelay: Infinity })) {
      const [, command, argument] = /^(\S*) ?(.*)$/.exec(line);
      this.commands.push({ command, argument });
      const override = this.overrides[command];
      if (override && (await override(session, argument)) !== false) continue;
      if (this.#handlers[command]) await this.#handlers[command](session, argument);
      else session.reply("500 Unknown command");
    }
  }
}

function createSession(socket) {
  return {
    socket,
    directory: "/",
    dataSocket: undefined,
    reply(text) {
      socket.write(`${text}\r\n`);
    },
    /** Sends the preliminary reply and resolves to the data socket. */
    startTransfer() {
      this.reply("150 Opening data connection");
      return this.dataSocket;
    },
    async transfer(content, finalReply = "226 Transfer complete") {
      (await this.startTransfer()).end(content);
      this.reply(finalReply);
    },
  };
}

/** Wraps an override so that it handles only the first command for which `isMatch` is true. */
export function handleOnce(handler, isMatch = () => true) {
  let hasRun = false;
  return async (session, argument) => {
    if (hasRun || !isMatch(argument)) return false;
    hasRun = true;
    await handler(session, argument);
  };
}
