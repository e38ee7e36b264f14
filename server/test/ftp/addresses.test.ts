import { expect, test } from "vitest";
import { isLinkLocalAddress } from "@/ftp/addresses";

test.for(["169.254.0.1", "fe80::1", "::ffff:169.254.10.10"])("%s is link-local", (address) => {
  expect(isLinkLocalAddress(address)).toBe(true);
});

test.for(["127.0.0.1", "192.168.1.20", "10.0.0.5", "::1"])("%s is allowed", (address) => {
  expect(isLinkLocalAddress(address)).toBe(false);
});
