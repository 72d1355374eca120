openapi: 3.1.0
info:
  title: Unspool API
  version: 0.1.0
  description: |
    The server validates every request against this file, and its tests validate every response.

    Times are ISO 8601: any offset in, UTC out. Every error has the `Error` shape. Invalid input is
    400 `validation_failed`, missing or bad credentials 401 `unauthorized`, an unknown resource or
    another host's 404 `not_found`, an action in the wrong state 409 `invalid_state`, and a rate
    limit 429 `rate_limited` with `Retry-After`. A request with a host session is the host's, also
    when it carries a device token. A request that prefers `text/html` gets its error as a page.
servers:
  - url: /
security:
  - hostSession: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: 200 when the database answers, else 503
      security: []
      responses:
        '200':
          description: The database answers.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Error' }

  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Mail a six-digit code that lasts 10 minutes and allows 5 tries
      description: 503 `mail_unavailable` when the SMTP server does not take the mail.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204': { description: The SMTP server has the mail. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session
      description: 401 `invalid_code` when the code is wrong, expired or used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { $ref: '#/components/schemas/EmailInput' }
                code: { type: string, maxLength: 32, description: Spaces and hyphens are ignored. }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      summary: End this session
      responses:
        '204': { description: The session token no longer works. }
        default: { $ref: '#/components/responses/Error' }

  /me:
    get:
      operationId: getAccount
      summary: The signed-in host
      responses:
        '200':
          description: The host.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Host' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Delete the account with its events, guests and photos
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Register this installation with the push gateway
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token]
              properties:
                token: { type: string, minLength: 1, maxLength: 512, pattern: '^[!-~]+$' }
      responses:
        '204': { description: Registered. }
        default: { $ref: '#/components/responses/Error' }
  /me/stream:
    get:
      operationId: streamHostUpdates
      summary: Server-sent events for all of the host's events
      responses:
        '200': { $ref: '#/components/responses/Stream' }
        default: { $ref: '#/components/responses/Error' }

  /events:
    get:
      operationId: listEvents
      summary: The host's events, newest first
      responses:
        '200':
          description: The events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createEvent
      summary: Create an event at the free tier
      description: '`ends_at` is after `starts_at` and in the future. A past `starts_at` makes it live.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewEvent' }
      responses:
        '200': { $ref: '#/components/responses/Event' }
        '201': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEvent
      summary: One event
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateEvent
      summary: Edit the rules
      description: |
        Draft: every rule. Live: all but `starts_at`; `shots_per_guest` only increases, and
        `ends_at` stays in the future. Ended or revealed: none. A forbidden edit is 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventChanges' }
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteEvent
      summary: Delete the event with its guests and photos
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/start:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: startEvent
      summary: Go live. Moves a draft's `starts_at` to now
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/end:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: endEvent
      summary: End now. Moves a live event's `ends_at` to now and recomputes `reveal_at`
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/reveal:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: revealEvent
      summary: Reveal now. Moves an ended, delayed event's `reveal_at` to now
      responses:
        '200': { $ref: '#/components/responses/Event' }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/card.pdf:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getEventCard
      summary: The printable QR card
      responses:
        '200':
          description: The card.
          content:
            application/pdf: {}
        default: { $ref: '#/components/responses/Error' }

  /events/{event_id}/guests:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: listGuests
      summary: The guests who have not been removed, in joining order
      responses:
        '200':
          description: The guests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GuestList' }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/guests/{guest_id}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/GuestId'
    delete:
      operationId: removeGuest
      summary: Remove a guest, hide their photos and free their guest slot
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/guests/{guest_id}/recovery-links:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - $ref: '#/components/parameters/GuestId'
    post:
      operationId: createGuestRecoveryLink
      summary: A single-use link that attaches another device to this guest
      responses:
        '201': { $ref: '#/components/responses/RecoveryLink' }
        default: { $ref: '#/components/responses/Error' }

  /j:
    get:
      operationId: redirectToGuestPage
      summary: The target of the landing page's form
      security: []
      parameters:
        - { name: code, in: query, description: A join code or a join link., schema: { type: string } }
      responses:
        '302': { description: To the guest page. }
  /j/{join_code}:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    get:
      operationId: getGuestPage
      summary: The guest page, with the event's name in its link preview tags
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
        '404': { $ref: '#/components/responses/Page' }
        default: { $ref: '#/components/responses/ErrorOrPage' }
  /invitations/{join_code}:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    get:
      operationId: getInvitation
      summary: What a guest may know of the event, and this device's guest
      description: |
        Sets the device cookie when the request has no device token, and renews one that it has.
        403 `guest_removed`.
      security: []
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{join_code}/guests:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    post:
      operationId: joinEvent
      summary: Join by name
      description: 409 `event_full`, `event_not_started`, `event_ended`; 403 `guest_removed`.
      security: [{ deviceHeader: [] }, { deviceCookie: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [display_name]
              properties:
                display_name:
                  type: string
                  description: 1–30 code points after trimming and NFC, without control characters.
      responses:
        '200': { $ref: '#/components/responses/JoinedGuest' }
        '201': { $ref: '#/components/responses/JoinedGuest' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{join_code}/recovery-links:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    post:
      operationId: createOwnRecoveryLink
      summary: A single-use link that attaches another device to this device's guest
      description: 404 when this device has not joined; 403 `guest_removed`.
      security: [{ deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '201': { $ref: '#/components/responses/RecoveryLink' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{join_code}/recoveries:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    post:
      operationId: recoverGuest
      summary: Attach this device to the guest of a recovery link
      description: |
        410 `recovery_link_expired` for a used, expired or unknown link; 403 `guest_removed`; 409
        `already_joined` when this device holds another guest of the event. A device that already
        holds the link's guest gets 200, so a retry is safe.
      security: [{ deviceHeader: [] }, { deviceCookie: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token]
              properties:
                token: { type: string, maxLength: 512 }
      responses:
        '200': { $ref: '#/components/responses/JoinedGuest' }
        default: { $ref: '#/components/responses/Error' }
  /invitations/{join_code}/reveal.ics:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    get:
      operationId: getRevealCalendarEntry
      summary: A calendar entry for the reveal
      security: []
      responses:
        '200':
          description: The entry.
          content:
            text/calendar: {}
        default: { $ref: '#/components/responses/ErrorOrPage' }
  /invitations/{join_code}/stream:
    parameters:
      - $ref: '#/components/parameters/JoinCode'
    get:
      operationId: streamGuestUpdates
      summary: Server-sent events for one event, before and after joining
      description: 403 `guest_removed`.
      security: [{ deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '200': { $ref: '#/components/responses/Stream' }
        default: { $ref: '#/components/responses/Error' }

  /events/{event_id}/photos:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: listPhotos
      summary: A page of the album, ordered by `taken_at`, then `id`
      description: Before unlock a guest gets only their own. 403 `album_private`, `guest_removed`.
      security: [{ hostSession: [] }, { deviceHeader: [] }, { deviceCookie: [] }]
      parameters:
        - name: cursor
          in: query
          description: The previous page's `next_cursor`.
          schema: { type: string, maxLength: 128 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 500, default: 100 }
        - name: guest_id
          in: query
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoPage' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: uploadPhoto
      summary: Spend one shot
      description: |
        409 `roll_finished`, `event_ended`; 422 `look_not_allowed`,
        `invalid_image`; 413 `payload_too_large` past 10 MB or 25 megapixels; 403 `guest_removed`.
        Retry after a 408, a 429 or any 5xx.
      security: [{ deviceHeader: [] }, { deviceCookie: [] }]
      parameters:
        - name: client_id
          in: query
          required: true
          description: Chosen by the device, one per shot. A repeat spends nothing.
          schema: { $ref: '#/components/schemas/Id' }
        - name: look
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Look' }
        - name: is_selfie
          in: query
          required: true
          schema: { type: boolean }
        - name: taken_at
          in: query
          required: true
          allowReserved: true
          description: The device's clock, corrected by `server_time`.
          schema: { $ref: '#/components/schemas/Time' }
        - name: queued_seconds
          in: query
          description: How long the shot has waited on the device.
          schema: { type: number, minimum: 0, default: 0 }
        - name: rules_fetched_at
          in: query
          allowReserved: true
          description: The `server_time` of the invitation that the shot was taken under.
          schema: { $ref: '#/components/schemas/Time' }
      requestBody:
        content:
          image/jpeg: {}
      responses:
        '200': { $ref: '#/components/responses/Upload' }
        '201': { $ref: '#/components/responses/Upload' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photo_id}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getPhoto
      summary: One photo
      security: [{ hostSession: [] }, { deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhoto
      summary: Delete a photo and erase its files. The shot is not refunded
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photo_id}/blurred:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getBlurredImage
      summary: The blurred derivative, at most 32 px on its long edge
      security: [{ hostSession: [] }, { deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '200': { $ref: '#/components/responses/Image' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photo_id}/thumbnail:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getThumbnailImage
      summary: The 512 px derivative. 403 `album_locked` before unlock
      security: [{ hostSession: [] }, { deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '200': { $ref: '#/components/responses/Image' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photo_id}/original:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getOriginalImage
      summary: The uploaded image with its capture date. 403 `album_locked` before unlock
      security: [{ hostSession: [] }, { deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '200': { $ref: '#/components/responses/Image' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{photo_id}/reports:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    post:
      operationId: reportPhoto
      summary: Report a photo to the host
      security: [{ deviceHeader: [] }, { deviceCookie: [] }]
      responses:
        '204': { description: The host has an inbox item. }
        default: { $ref: '#/components/responses/Error' }

  /events/{event_id}/export:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getExport
      summary: The current export. 404 when there is none, or it has expired
      description: 202 until it is ready; a stale file is rebuilt. 403 `album_locked`; 409 `album_empty`.
      responses:
        '200': { $ref: '#/components/responses/Export' }
        '202': { $ref: '#/components/responses/Export' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: requestExport
      summary: Reuse the current export, or replace an expired or failed one
      description: 202 until it is ready. 403 `album_locked`; 409 `album_empty`.
      responses:
        '200': { $ref: '#/components/responses/Export' }
        '202': { $ref: '#/components/responses/Export' }
        default: { $ref: '#/components/responses/Error' }
  /exports/{export_token}:
    parameters:
      - name: export_token
        in: path
        required: true
        schema: { type: string, maxLength: 256 }
    get:
      operationId: downloadExport
      summary: The ZIP, for anyone with the link
      description: |
        Supports `Range`; resume with the `ETag` in `If-Range`. 503 `export_building` with
        `Retry-After` while it builds, 503 `export_failed`, 410 `export_expired`, 403
        `album_locked`, 409 `album_empty`. A browser gets these as a page.
      security: []
      responses:
        '200': { $ref: '#/components/responses/Archive' }
        '206': { $ref: '#/components/responses/Archive' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/ErrorOrPage' }
    head:
      operationId: probeExport
      summary: The headers of the download, which download managers ask for first
      security: []
      responses:
        '200': { $ref: '#/components/responses/Archive' }
        '206': { $ref: '#/components/responses/Archive' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Error' }

  /inbox:
    get:
      operationId: listInboxItems
      summary: The host's notices, newest first
      responses:
        '200':
          description: The notices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Inbox' }
        default: { $ref: '#/components/responses/Error' }
  /inbox/{item_id}/read:
    parameters:
      - name: item_id
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Id' }
    post:
      operationId: markInboxItemRead
      summary: Mark a notice as read
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }

  /offers:
    get:
      operationId: listOffers
      summary: The larger tiers, each at the list-price difference
      parameters:
        - name: from_tier
          in: query
          schema: { type: integer, enum: [5, 25, 75, 150, 300], default: 5 }
      responses:
        '200':
          description: The offers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferList' }
        default: { $ref: '#/components/responses/Error' }
  /events/{event_id}/payments:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: createPayment
      summary: Open a pending payment. 409 for the same or a lower tier
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [tier]
              properties:
                tier: { $ref: '#/components/schemas/Tier' }
      responses:
        '201': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{payment_id}/receipt:
    parameters:
      - $ref: '#/components/parameters/PaymentId'
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and raise the tier
      description: 422 `invalid_receipt`; 503 `store_not_configured`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [store, receipt]
              properties:
                store: { type: string, enum: [app_store, play_store] }
                receipt:
                  type: string
                  maxLength: 32768
                  description: Apple's JWS, or for Play the JSON text of `{original_json, signature}`.
      responses:
        '200':
          description: The payment and its event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppliedReceipt' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{payment_id}/failure:
    parameters:
      - $ref: '#/components/parameters/PaymentId'
    post:
      operationId: recordPaymentFailure
      summary: Mark a pending payment as failed. A valid receipt still applies later
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /store-notifications/app-store:
    post:
      operationId: receiveAppStoreNotification
      summary: App Store Server Notifications, version 2
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: { type: string }
      responses:
        '200': { description: Handled. }
        default: { $ref: '#/components/responses/Error' }

  /telemetry:
    post:
      operationId: submitTelemetry
      summary: Named usage events and uncaught errors
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TelemetryBatch' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }

  /:
    get:
      operationId: getHomePage
      summary: The home page
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /privacy:
    get:
      operationId: getPrivacyPage
      summary: The privacy policy
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /terms:
    get:
      operationId: getTermsPage
      summary: The terms of use
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /support:
    get:
      operationId: getSupportPage
      summary: The support contact
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /account-deletion:
    get:
      operationId: getAccountDeletionPage
      summary: How to delete an account
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /events/{event_id}/album:
    parameters:
      - $ref: '#/components/parameters/EventId'
    get:
      operationId: getOpenAlbumPage
      summary: What the album-ready mail's link shows where the app is not installed
      security: []
      responses:
        '200': { $ref: '#/components/responses/Page' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      summary: The association file for Universal Links
      security: []
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: { type: object }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      summary: The association file for Android App Links
      security: []
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    hostSession: { type: http, scheme: bearer }
    deviceHeader:
      type: apiKey
      in: header
      name: X-Device-Token
      description: 32 random bytes in base64url, generated by the phone app.
    deviceCookie:
      type: apiKey
      in: cookie
      name: device_token
      description: The same token as an HttpOnly cookie, set by `GET /invitations/{join_code}`.

  parameters:
    EventId: { name: event_id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    GuestId: { name: guest_id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PhotoId: { name: photo_id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PaymentId: { name: payment_id, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    JoinCode:
      name: join_code
      in: path
      required: true
      description: Read in any letter case; spaces and hyphens are ignored.
      schema: { type: string }

  responses:
    Error:
      description: A refusal or a failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ErrorOrPage:
      description: A refusal or a failure, at an address that people open in a browser.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
        text/html: {}
    Event:
      description: The event.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Event' }
    JoinedGuest:
      description: This device's guest.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [guest]
            properties:
              guest: { $ref: '#/components/schemas/Guest' }
    RecoveryLink:
      description: The link.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/RecoveryLink' }
    Upload:
      description: The stored shot. 201 the first time, 200 for a repeated `client_id`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Upload' }
    Export:
      description: The export.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Export' }
    Payment:
      description: The payment.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Payment' }
    Image:
      description: The image. A cache may keep it, but must revalidate it with the `ETag`.
      content:
        image/jpeg: {}
    Archive:
      description: The archive, or the requested range of it.
      content:
        application/zip: {}
    NotModified:
      description: The cached copy is current.
    Page:
      description: The page.
      content:
        text/html: {}
    Stream:
      description: |
        `ping` on connect and every 20 seconds; `invalidate` with an `InvalidateMessage`; for a
        host also `push` with a `PushMessage`. Bursts are coalesced. Nothing is replayed, so a
        client refetches on every connect.
      content:
        text/event-stream: {}

  schemas:
    Id:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
      description: A UUID.
    Time: { type: string, format: date-time }
    Look: { type: string, enum: [normal, retro, bw] }
    AllowedLooks:
      type: array
      minItems: 1
      uniqueItems: true
      items: { $ref: '#/components/schemas/Look' }
    Tier: { type: integer, enum: [5, 25, 75, 150, 300], description: The guest cap. }
    ShotsPerGuest: { type: integer, enum: [16, 24, 32] }
    EventState: { type: string, enum: [draft, live, ended, revealed] }
    RevealMode: { type: string, enum: [instant, at_end, delayed] }
    RevealDelayHours:
      type: integer
      minimum: 0
      maximum: 48
      description: 1–48 in `delayed` mode, 0 otherwise.
    Visibility: { type: string, enum: [guests, host_only] }
    EventName:
      type: string
      description: 1–60 code points after trimming and NFC, without control characters.
    TimeZone: { type: string, maxLength: 64, description: An IANA name. }
    EmailInput: { type: string, maxLength: 320, description: Trimmed and lower-cased. }

    Error:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code: { type: string, description: Chooses the sentence that a client shows. }
            message: { type: string, description: For developers. }

    Host:
      type: object
      additionalProperties: false
      required: [id, email, created_at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        created_at: { $ref: '#/components/schemas/Time' }
    Session:
      type: object
      additionalProperties: false
      required: [token, host]
      properties:
        token: { type: string }
        host: { $ref: '#/components/schemas/Host' }

    NewEvent:
      type: object
      additionalProperties: false
      required:
        [name, starts_at, ends_at, time_zone, shots_per_guest, reveal_mode, visibility,
         allowed_looks, default_look]
      properties:
        client_id:
          $ref: '#/components/schemas/Id'
          description: Makes a retry safe. A repeat creates nothing and gets 200 with the stored event.
        name: { $ref: '#/components/schemas/EventName' }
        starts_at: { $ref: '#/components/schemas/Time' }
        ends_at: { $ref: '#/components/schemas/Time' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        shots_per_guest: { $ref: '#/components/schemas/ShotsPerGuest' }
        reveal_mode: { $ref: '#/components/schemas/RevealMode' }
        reveal_delay_hours: { $ref: '#/components/schemas/RevealDelayHours' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        allowed_looks: { $ref: '#/components/schemas/AllowedLooks' }
        default_look: { $ref: '#/components/schemas/Look' }
    EventChanges:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/EventName' }
        starts_at: { $ref: '#/components/schemas/Time' }
        ends_at: { $ref: '#/components/schemas/Time' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        shots_per_guest: { $ref: '#/components/schemas/ShotsPerGuest' }
        reveal_mode: { $ref: '#/components/schemas/RevealMode' }
        reveal_delay_hours: { $ref: '#/components/schemas/RevealDelayHours' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        allowed_looks: { $ref: '#/components/schemas/AllowedLooks' }
        default_look: { $ref: '#/components/schemas/Look' }
    Event:
      type: object
      additionalProperties: false
      required:
        [id, host_id, name, starts_at, ends_at, time_zone, shots_per_guest, reveal_mode,
         reveal_delay_hours, reveal_at, visibility, allowed_looks, default_look, tier, state,
         join_code, join_url, created_at, is_unlocked, guest_count, photo_count, cover_photos,
         server_time]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        host_id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/EventName' }
        starts_at: { $ref: '#/components/schemas/Time' }
        ends_at: { $ref: '#/components/schemas/Time' }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
        shots_per_guest: { $ref: '#/components/schemas/ShotsPerGuest' }
        reveal_mode: { $ref: '#/components/schemas/RevealMode' }
        reveal_delay_hours: { $ref: '#/components/schemas/RevealDelayHours' }
        reveal_at: { $ref: '#/components/schemas/Time' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        allowed_looks: { $ref: '#/components/schemas/AllowedLooks' }
        default_look: { $ref: '#/components/schemas/Look' }
        tier: { $ref: '#/components/schemas/Tier' }
        state: { $ref: '#/components/schemas/EventState' }
        join_code: { type: string, minLength: 10, maxLength: 10 }
        join_url: { type: string }
        created_at: { $ref: '#/components/schemas/Time' }
        is_unlocked: { type: boolean }
        guest_count: { type: integer }
        photo_count: { type: integer }
        cover_photos:
          type: array
          maxItems: 5
          description: The latest photos, in album order.
          items: { $ref: '#/components/schemas/Photo' }
        server_time: { $ref: '#/components/schemas/Time' }
    EventList:
      type: object
      additionalProperties: false
      required: [events]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }

    InvitationEvent:
      type: object
      additionalProperties: false
      required:
        [id, name, join_code, state, starts_at, ends_at, reveal_at, reveal_mode, visibility,
         shots_per_guest, allowed_looks, default_look, is_unlocked, time_zone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/EventName' }
        join_code: { type: string }
        state: { $ref: '#/components/schemas/EventState' }
        starts_at: { $ref: '#/components/schemas/Time' }
        ends_at: { $ref: '#/components/schemas/Time' }
        reveal_at: { $ref: '#/components/schemas/Time' }
        reveal_mode: { $ref: '#/components/schemas/RevealMode' }
        visibility: { $ref: '#/components/schemas/Visibility' }
        shots_per_guest: { $ref: '#/components/schemas/ShotsPerGuest' }
        allowed_looks: { $ref: '#/components/schemas/AllowedLooks' }
        default_look: { $ref: '#/components/schemas/Look' }
        is_unlocked: { type: boolean }
        time_zone: { $ref: '#/components/schemas/TimeZone' }
    Invitation:
      type: object
      additionalProperties: false
      required: [event, guest, accepted_client_ids, is_full, server_time]
      properties:
        event: { $ref: '#/components/schemas/InvitationEvent' }
        guest:
          oneOf: [{ $ref: '#/components/schemas/Guest' }, { type: 'null' }]
        accepted_client_ids:
          type: array
          description: Every shot counted in `guest.shots_used`, deleted ones included.
          items: { $ref: '#/components/schemas/Id' }
        is_full: { type: boolean }
        server_time: { $ref: '#/components/schemas/Time' }

    Guest:
      type: object
      additionalProperties: false
      required: [id, display_name, shots_used, joined_at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        display_name: { type: string }
        shots_used: { type: integer }
        joined_at: { $ref: '#/components/schemas/Time' }
    HostGuest:
      type: object
      additionalProperties: false
      required: [id, display_name, shots_used, joined_at, photo_count]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        display_name: { type: string }
        shots_used: { type: integer }
        joined_at: { $ref: '#/components/schemas/Time' }
        photo_count: { type: integer }
    GuestList:
      type: object
      additionalProperties: false
      required: [guests]
      properties:
        guests: { type: array, items: { $ref: '#/components/schemas/HostGuest' } }
    RecoveryLink:
      type: object
      additionalProperties: false
      required: [url, expires_at]
      properties:
        url: { type: string, description: '`<join_url>#recover=<token>`' }
        expires_at: { $ref: '#/components/schemas/Time' }

    Photo:
      type: object
      additionalProperties: false
      required:
        [id, guest_id, guest_name, look, is_selfie, taken_at, width, height, blurred_url,
         thumbnail_url, original_url]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        guest_id: { $ref: '#/components/schemas/Id' }
        guest_name: { type: string }
        client_id: { type: string, description: Only on the calling guest's own photos. }
        look: { $ref: '#/components/schemas/Look' }
        is_selfie: { type: boolean }
        taken_at: { $ref: '#/components/schemas/Time' }
        width: { type: integer, description: As displayed. }
        height: { type: integer, description: As displayed. }
        blurred_url: { type: string, description: A path on this server. }
        thumbnail_url: { type: [string, 'null'], description: A path; null before unlock. }
        original_url: { type: [string, 'null'], description: A path; null before unlock. }
    PhotoPage:
      type: object
      additionalProperties: false
      required: [photos, next_cursor, total_count, removed_count]
      properties:
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        next_cursor: { type: [string, 'null'] }
        total_count: { type: integer, description: The number of photos on all pages. }
        removed_count:
          type: integer
          description: The number of photos that have left this list. It never decreases.
    Upload:
      type: object
      additionalProperties: false
      required: [photo, shots_used]
      properties:
        photo: { $ref: '#/components/schemas/Photo' }
        shots_used: { type: integer }

    InvalidateMessage:
      type: object
      required: [event_id, resources]
      properties:
        event_id: { $ref: '#/components/schemas/Id' }
        resources:
          type: array
          description: For a guest, `event` stands for the whole invitation.
          items: { type: string, enum: [event, guests, photos, inbox, export] }
    PushMessage:
      type: object
      required: [title, body, event_id]
      properties:
        title: { type: string }
        body: { type: string }
        event_id: { $ref: '#/components/schemas/Id' }

    Export:
      type: object
      additionalProperties: false
      required: [id, status, url, expires_at, photo_count, built_photo_count, bytes, file_name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { type: string, enum: [queued, building, ready, failed] }
        url: { type: string }
        expires_at: { $ref: '#/components/schemas/Time' }
        photo_count: { type: integer }
        built_photo_count: { type: integer }
        bytes: { type: [integer, 'null'], description: Null until ready. }
        file_name: { type: string }

    InboxItem:
      type: object
      additionalProperties: false
      required:
        [id, kind, read, created_at, event_id, event_name, photo_count, tier, photo_id, cover_photo]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [album_ready, payment, photo_reported] }
        read: { type: boolean }
        created_at: { $ref: '#/components/schemas/Time' }
        event_id: { $ref: '#/components/schemas/Id' }
        event_name: { type: string }
        photo_count: { type: integer }
        tier: { type: [integer, 'null'], description: Only for `payment`. }
        photo_id: { type: [string, 'null'], description: Only for `photo_reported`. }
        cover_photo:
          oneOf: [{ $ref: '#/components/schemas/Photo' }, { type: 'null' }]
    Inbox:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/InboxItem' } }

    Offer:
      type: object
      additionalProperties: false
      required: [tier, product_id, amount_minor, currency]
      properties:
        tier: { $ref: '#/components/schemas/Tier' }
        product_id: { type: string }
        amount_minor: { type: integer }
        currency: { type: string }
    OfferList:
      type: object
      additionalProperties: false
      required: [offers]
      properties:
        offers: { type: array, items: { $ref: '#/components/schemas/Offer' } }
    Payment:
      type: object
      additionalProperties: false
      required:
        [id, event_id, host_id, tier, from_tier, product_id, account_id, amount_minor, currency,
         provider_ref, status, created_at]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        event_id: { type: [string, 'null'], description: Null once the event is deleted. }
        host_id: { type: [string, 'null'], description: Null once the account is deleted. }
        tier: { $ref: '#/components/schemas/Tier' }
        from_tier: { $ref: '#/components/schemas/Tier' }
        product_id: { type: string }
        account_id: { type: string, description: A hash of the host id for Play's `obfuscatedAccountId`. }
        amount_minor: { type: integer }
        currency: { type: string }
        provider_ref: { type: [string, 'null'] }
        status: { type: string, enum: [pending, paid, failed, refunded] }
        created_at: { $ref: '#/components/schemas/Time' }
    AppliedReceipt:
      type: object
      additionalProperties: false
      required: [payment, event]
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
        event:
          description: Null when the event has been deleted.
          oneOf: [{ $ref: '#/components/schemas/Event' }, { type: 'null' }]

    TelemetryRecord:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name:
          type: string
          enum:
            [sign_in_completed, event_created, guest_joined, shot_taken, album_opened,
             export_downloaded, purchase_completed, camera_failed, uncaught_error]
        message: { type: string, maxLength: 500 }
        stack: { type: string, maxLength: 4000 }
    TelemetryBatch:
      type: object
      additionalProperties: false
      required: [source, records]
      properties:
        source: { type: string, enum: [app, web] }
        records:
          type: array
          minItems: 1
          maxItems: 20
          items: { $ref: '#/components/schemas/TelemetryRecord' }
