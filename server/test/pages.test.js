import assert from 'node:assert/strict'
import fs from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { after, test } from 'node:test'

import ICAL from 'ical.js'

import { shareTestServer, startServerForTest } from '#test/support/test-server.js'

const BROWSER_HEADERS = { Accept: 'text/html,application/xhtml+xml,*/*;q=0.8' }
const FINGERPRINT = Array(32).fill('ab').join(':')

const pageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'unspool-page-'))
await fs.mkdir(path.join(pageDirectory, 'assets'))
await fs.writeFile(path.join(pageDirectory, 'index.html'), '<head><!--head--></head><main id="app">')
await fs.writeFile(path.join(pageDirectory, 'service-worker.js'), '// service worker')
await fs.writeFile(path.join(pageDirectory, 'assets/index-abc.js'), 'render()\n'.repeat(1000))
after(() => fs.rm(pageDirectory, { recursive: true }))

const server = shareTestServer({
  settings: {
    GUEST_PAGE_DIRECTORY: pageDirectory,
    OPERATOR_NAME: 'Film & Co',
    SUPPORT_EMAIL: 'help@example.com',
    APPLE_TEAM_ID: 'ABCDE12345',
    APP_STORE_BUNDLE_ID: 'app.unspool',
    PLAY_STORE_PACKAGE_NAME: 'app.unspool',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT
  }
})

const getPage = (path, options) => server.request(null, 'GET', path, options)
const getOpenGraphValue = (page, name) => page.match(`property="og:${name}" content="([^"]*)"`)[1]

test('a chat app gets the event name and an absolute image address that is no guest photo', async () => {
  const event = await server.createEvent({ name: 'Picos weekend', reveal_mode: 'instant' })
  await server.addPhoto(await server.joinGuest(event))

  const { body } = await getPage(`/j/${event.join_code}`)

  assert.equal(getOpenGraphValue(body, 'title'), 'Picos weekend')
  assert.equal(getOpenGraphValue(body, 'image'), `${server.url}/link-preview.jpg`)
})

test('the link preview of an ended event does not invite anyone to shoot', async () => {
  const event = await server.endEvent(await server.createEvent())
  const { body } = await getPage(`/j/${event.join_code}`)
  assert.match(getOpenGraphValue(body, 'description'), /^This event has ended/)
})

test('fetching the join link creates no guest and sets no cookie', async () => {
  const event = await server.createEvent()
  const { headers } = await getPage(`/j/${event.join_code}`)
  assert.deepEqual([(await server.getEvent(event)).guest_count, headers.get('Set-Cookie')], [0, null])
})

test('the event name stays text in the page', async () => {
  const event = await server.createEvent({ name: '"><b>$& $`</title>' })
  const { body } = await getPage(`/j/${event.join_code}`)
  assert.equal(getOpenGraphValue(body, 'title'), '&quot;&gt;&lt;b&gt;$&amp; $`&lt;/title&gt;')
})

test('the join link is read in any letter case', async () => {
  const event = await server.createEvent()
  assert.equal((await getPage(`/j/${event.join_code.toLowerCase()}`)).status, 200)
})

test('the join link is closed to search engines', async () => {
  const event = await server.createEvent()
  assert.equal((await getPage(`/j/${event.join_code}`)).headers.get('X-Robots-Tag'), 'noindex')
})

test('an unknown code gets the guest page with 404', async () => {
  const { status, body } = await getPage('/j/2222222222')
  assert.deepEqual([status, body], [404, '<head><title>Unspool</title></head><main id="app">'])
})

test('the join link is a 503 that names the setting when the guest page is not built', async t => {
  const settings = { GUEST_PAGE_DIRECTORY: path.join(pageDirectory, 'missing') }
  const isolatedServer = await startServerForTest(t, { settings })

  const { status, body } = await isolatedServer.request(null, 'GET', '/j/2222222222')

  assert.equal(status, 503)
  assert.match(body.error.message, /^GUEST_PAGE_DIRECTORY/)
})

test('a browser gets a page with a retry when the join link fails', async t => {
  const settings = { GUEST_PAGE_DIRECTORY: path.join(pageDirectory, 'missing') }
  const isolatedServer = await startServerForTest(t, { settings })

  const { status, body } = await isolatedServer.request(null, 'GET', '/j/2222222222', { headers: BROWSER_HEADERS })

  assert.equal(status, 503)
  assert.match(body, /<a class="button" href="">Try again/)
})

for (const path of ['/7KQ2MXD94R', '/invitations/2222222222/reveal.ics', '/exports/cut-short']) {
  test(`a browser gets a 404 page at ${path}`, async () => {
    const { status, body } = await getPage(path, { headers: BROWSER_HEADERS })
    assert.equal(status, 404)
    assert.match(body, /<h1>This link doesn’t work/)
  })
}

const TYPED_CODES = [
  ' 7kq2-mxd 94r ', 'https://unspool.example/j/7KQ2MXD94R/', 'https://unspool.example/j/7KQ2MXD94R?ref=chat'
]

for (const code of TYPED_CODES) {
  test(`the landing page's form redirects "${code}" to the guest page`, async () => {
    const { headers } = await getPage('/j', { query: { code } })
    assert.equal(headers.get('Location'), '/j/7KQ2MXD94R')
  })
}

test('a hashed asset is compressed and immutable', async () => {
  const { headers } = await getPage('/assets/index-abc.js', { headers: { 'Accept-Encoding': 'gzip, br' } })
  assert.equal(headers.get('Content-Encoding'), 'br')
  assert.match(headers.get('Cache-Control'), /immutable/)
})

for (const path of ['/service-worker.js', '/index.html']) {
  test(`${path} is revalidated on every load`, async () => {
    const { status, headers } = await getPage(path)
    assert.deepEqual([status, headers.get('Cache-Control')], [200, 'no-cache'])
  })
}

test('a missing asset is a 404 that is not cached', async () => {
  const { status, headers } = await getPage('/assets/index-old.js')
  assert.deepEqual([status, headers.get('Cache-Control')], [404, 'no-store'])
})

test('the calendar entry has the reveal time, the name and the join link', async () => {
  const event = await server.createEvent({ name: 'Noël; Žofia, 🥂', reveal_mode: 'delayed' })

  const { body } = await getPage(`/invitations/${event.join_code}/reveal.ics`)

  const entry = new ICAL.Component(ICAL.parse(body)).getFirstSubcomponent('vevent')
  const start = entry.getFirstPropertyValue('dtstart').toUnixTime()
  assert.equal(start, Math.floor(new Date(event.reveal_at) / 1000))
  assert.equal(entry.getFirstPropertyValue('summary'), 'Noël; Žofia, 🥂: the album is ready')
  assert.equal(entry.getFirstPropertyValue('url'), event.join_url)
})

for (const path of ['/privacy', '/terms', '/support']) {
  test(`${path} names the operator and the support address`, async () => {
    const { body } = await getPage(path)
    assert.match(body, /Film &amp; Co/)
    assert.match(body, /href="mailto:help@example\.com"/)
  })
}

for (const path of ['/', '/account-deletion']) {
  test(`every site asset and page that ${path} refers to exists`, async () => {
    const { body } = await getPage(path)
    const paths = [...body.matchAll(/(?:src|href)="(\/(?!favicon)[^"]*)"/g)].map(match => match[1])
    const responses = await Promise.all(paths.map(path => getPage(path)))
    assert.deepEqual([...new Set(responses.map(response => response.status))], [200])
  })
}

test('the album link of the mail reveals nothing about its event', async () => {
  const event = await server.createEvent({ name: 'Picos weekend' })
  const { status, body } = await getPage(`/events/${event.id}/album`)
  assert.deepEqual([status, body.includes('Picos')], [200, false])
})

test('the Apple association file lists the app and the paths that it opens', async () => {
  const { body } = await getPage('/.well-known/apple-app-site-association')
  assert.deepEqual(body.applinks.details, [
    { appIDs: ['ABCDE12345.app.unspool'], components: [{ '/': '/j/*' }, { '/': '/events/*/album' }] }
  ])
})

test('the Android association file lists the package and its upper-case fingerprint', async () => {
  const { body: [{ target }] } = await getPage('/.well-known/assetlinks.json')
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'app.unspool',
    sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()]
  })
})

test('the association files are 404 without their settings', async t => {
  const defaultServer = await startServerForTest(t)
  const responses = await Promise.all(['apple-app-site-association', 'assetlinks.json']
    .map(name => defaultServer.request(null, 'GET', `/.well-known/${name}`)))
  assert.deepEqual(responses.map(response => response.status), [404, 404])
})
