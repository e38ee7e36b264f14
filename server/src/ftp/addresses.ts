import { lookup } from "node:dns/promises";
import ipaddr from "ipaddr.js";
import { SourceError } from "@/ftp/sourceError";

/** Cloud metadata services listen on link-local addresses. Private LAN addresses are allowed. */
export function isLinkLocalAddress(address: string): boolean {
  return ipaddr.process(address).range() === "linkLocal";
}

/** The caller connects to the returned address, so DNS cannot change it after the check. */
export async function resolveAllowedAddress(host: string): Promise<string> {
  // Many FTP servers with an AAAA record listen on IPv4 only.
  const { address } = await lookup(host, { order: "ipv4first" });
  if (isLinkLocalAddress(address)) throw new SourceError("link_local_address");
  return address;
}
