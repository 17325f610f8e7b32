const openPhones: { close(): Promise<void> }[] = [];

export function registerPhone(phone: { close(): Promise<void> }) {
  openPhones.push(phone);
}

export async function closePhones() {
  for (const phone of openPhones.splice(0)) await phone.close();
}
