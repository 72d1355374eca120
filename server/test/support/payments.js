export async function createPayment (server, event, tier) {
  const { body } = await server.request(event.host, 'POST', `/events/${event.id}/payments`, { body: { tier } })
  return body
}

export function submitReceipt (client, { host, payment, receipt, store = 'app_store' }) {
  return client.request(host, 'POST', `/payments/${payment.id}/receipt`, { body: { store, receipt } })
}
