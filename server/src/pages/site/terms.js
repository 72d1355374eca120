import { html } from '#src/html.js'
import { renderSitePage, renderSupportLink } from '#src/pages/site-layout.js'

export function renderTermsPage (config) {
  return renderSitePage({
    title: 'Terms of use',
    body: html`
      <h1>Terms of use</h1>
      <p class="lead">${config.operatorName} runs this service. By hosting or joining an event, you
        agree to these terms.</p>

      <h2>Your photos stay yours</h2>
      <p>You let us store your photos and show them to the event’s host and, if the host allows
        it, to its guests. They can save and share what they see. We use your photos for nothing
        else.</p>

      <h2>Shoot kindly</h2>
      <p>Photograph only people who are happy to be in the album. We don’t tolerate photos or names
        that are illegal, hateful, harassing or sexually explicit, or that violate someone’s
        rights. We may remove such content, and the accounts behind it.</p>

      <h2>The host runs the event</h2>
      <p>The host sets the rules, decides who gets the link, and can delete a photo, remove a guest
        or delete the event at any time. A deleted photo doesn’t return a shot to the roll. Guests
        can report a photo to the host from the album, or to us at ${renderSupportLink(config)}.</p>

      <h2>Paying for a larger event</h2>
      <p>Events of up to 5 guests are free. A larger size is a one-time purchase for one event, made
        through the App Store or Google Play, whose refund rules apply. You can move up a size for
        the difference in price, but not down. A refund removes no guests or photos.</p>

      <h2>Keep your own copy</h2>
      <p>We work to keep every shot safe, but we provide Unspool as it is and can’t promise that it
        will always be available. Shots taken offline must reach us within two hours of the event’s
        end. Download albums that matter to you. As far as the law allows, our liability is limited
        to what you paid for the event. Your statutory rights are not affected.</p>

      <h2>Leaving</h2>
      <p>You can <a href="/account-deletion">delete your account</a> at any time. The
        <a href="/privacy">privacy policy</a> says what we keep.</p>`
  })
}
