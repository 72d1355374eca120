import { html } from '#src/html.js'
import {
  renderMailButton, renderMailLayout, renderMailNote, renderMailParagraph
} from '#src/mail/layout.js'
import { getImageKey } from '#src/photos/image-keys.js'
import { colors } from '#src/theme.js'

export const ALBUM_READY_TITLE = 'Your album is ready'

const FRAME_COUNT = 4
const DOWNLOAD_NOTE =
  'To keep it, choose Save all or Download as one file. A download link also works on a laptop.'

export function formatCount (count, noun) {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`
}

function describeAlbum (event) {
  if (event.photo_count === 0) {
    return `${event.name} is over, with no photos so far. Shots taken without signal can arrive ` +
      'up to two hours after the end.'
  }
  const audience = event.visibility === 'guests' ? 'Your guests can see it too.' : 'Only you can see it.'
  return `${event.name} has developed: ${formatCount(event.photo_count, 'photo')} from ` +
    `${formatCount(event.guest_count, 'guest')}. ${audience}`
}

function renderFrame (attachment) {
  if (!attachment) return html`<div style="height:130px;background:${colors.filmFrame}"></div>`
  return html`<img src="cid:${attachment.cid}" alt="" width="110" height="130"
    style="display:block;width:100%;height:130px;object-fit:cover">`
}

function renderFilmStrip (attachments) {
  const sprockets = `6px dashed ${colors.background}`
  const frames = Array.from({ length: FRAME_COUNT }, (_, index) => html`
    <td width="25%" style="padding:6px 3px">${renderFrame(attachments[index])}</td>`)
  return html`<div style="margin:0 0 20px;padding:6px 4px;background:${colors.film}">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
      style="table-layout:fixed;border-top:${sprockets};border-bottom:${sprockets}">
      <tr>${frames}</tr>
    </table>
  </div>`
}

// Only blurred derivatives, because a mail is forwarded and outlives a photo's deletion. A frame
// that cannot be read is left out, so that it never holds back the mail.
async function readFrames (storage, photos) {
  const results = await Promise.allSettled(
    photos.map(photo => storage.read(getImageKey(photo.storage_key, 'blurred'))))
  return results.filter(result => result.status === 'fulfilled').map((result, index) => ({
    cid: `frame-${index + 1}@unspool`,
    filename: `frame-${index + 1}.jpg`,
    content: result.value
  }))
}

export async function renderAlbumReadyMail ({ config, storage }, { event, coverPhotos }) {
  const albumUrl = `${config.publicUrl}/events/${event.id}/album`
  const summary = describeAlbum(event)
  const attachments = await readFrames(storage, coverPhotos.slice(0, FRAME_COUNT))
  const downloadNote = event.photo_count > 0 ? DOWNLOAD_NOTE : ''

  return {
    // A crash or a timeout after the SMTP server has the mail repeats it. Mailboxes merge by this id.
    messageId: `<album-ready.${event.id}@${new URL(config.publicUrl).hostname}>`,
    subject: `${ALBUM_READY_TITLE}: ${event.name}`,
    text: `${summary}\n\nOpen the album: ${albumUrl}\n\n${downloadNote}`,
    attachments,
    html: renderMailLayout({
      title: ALBUM_READY_TITLE,
      preheader: summary,
      body: html`
        ${renderFilmStrip(attachments)}
        ${renderMailParagraph(summary)}
        ${renderMailButton({ label: 'Open the album', url: albumUrl })}
        ${renderMailNote(downloadNote)}`
    })
  }
}
