openapi: 3.0.3
info:
  title: HolaDía API
  version: 1.0.0
  description: |
    Accounts, record sync, photos and the assistant for the HolaDía app.

    A route requires a member of a business unless its description says otherwise. A missing, expired or
    revoked token gets 401 `unauthorized`, and a user without a business gets 403 `not_a_member`.
    String lengths count Unicode code points.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: checkHealth
      summary: Check that the server can reach its database
      security: []
      responses:
        '204': { description: The server is ready. }
        default: { $ref: '#/components/responses/Error' }

  /auth/request-code:
    post:
      operationId: requestCode
      summary: Email a one-time sign-in code
      description: |
        The response is the same for known and unknown emails. A new code replaces the previous one.
        Limited to 5 requests per email and 120 per client address in 15 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '204': { description: The email is queued. }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a session token
      description: |
        A code works once, for 10 minutes, and until 5 wrong attempts. An email is limited to 20 wrong attempts
        a day. A user without a business joins the one that invited them last.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VerifyResponse' }
        '401':
          description: '`invalid_code` or `expired_code`.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /auth/session:
    get:
      operationId: getSession
      summary: Get the signed-in user and their business
      description: For any signed-in user. A user without a business joins the one that invited them last.
      responses:
        '200':
          description: The current session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }

  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revoke the request's token
      description: For any signed-in user.
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Error' }

  /user:
    delete:
      operationId: deleteUser
      summary: Delete the signed-in user
      description: |
        For a co-owner, whose records stay in the business, or a user without a business.
        An owner gets 403 `forbidden`.
      responses:
        '204': { description: The user is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /business:
    post:
      operationId: createBusiness
      summary: Create a business owned by the signed-in user
      description: For a user without a business. A member gets 409 `already_has_business`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateBusinessRequest' }
      responses:
        '201':
          description: The new business.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Business' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteBusiness
      summary: Erase the business, its records, its photos and the owner's user
      description: Owner only. A co-owner gets 403 `forbidden`.
      responses:
        '204': { description: The business is erased. }
        default: { $ref: '#/components/responses/Error' }

  /business/leave:
    post:
      operationId: leaveBusiness
      summary: Leave the business
      description: For a co-owner, whose records stay in the business. The owner gets 403 `forbidden`.
      responses:
        '204': { description: The user has no business. }
        default: { $ref: '#/components/responses/Error' }

  /members/invite:
    post:
      operationId: inviteMember
      summary: Invite a co-owner by email
      description: |
        Owner only, and limited to 20 a day per business. Repeating a pending invitation sends its email again.
        The email of an active member gets 409 `already_member`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteRequest' }
      responses:
        '201':
          description: The invited member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }

  /members/{id}:
    delete:
      operationId: removeMember
      summary: Remove a co-owner or cancel an invitation
      description: Owner only. The owner's own id gets 403 `forbidden`.
      parameters:
        - $ref: '#/components/parameters/PathId'
      responses:
        '204': { description: The member has no access. }
        default: { $ref: '#/components/responses/Error' }

  /sync/push:
    post:
      operationId: pushChanges
      summary: Apply queued changes in order
      description: |
        The last write wins per field, by `editedAt`. Repeating an applied change does nothing.
        More than 500 changes or 4 MB gets 413 `payload_too_large`.
      parameters:
        - $ref: '#/components/parameters/ExpectedBusinessId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Every change is applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        '422':
          description: At least one change is rejected. The others are applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }

  /sync/pull:
    get:
      operationId: pullChanges
      summary: List the records that changed after a cursor
      description: |
        A page has at most 5,000 records and is gzipped when the client accepts it. A cursor that a database
        restore invalidated gets 409 `stale_cursor`; the client then pulls from the start.
      parameters:
        - name: since
          in: query
          description: The `cursor` of the previous pull. Omitted on the first pull.
          schema: { type: string }
        - $ref: '#/components/parameters/ExpectedBusinessId'
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Error' }

  /sync/events:
    get:
      operationId: streamEvents
      summary: Receive the business's cursor over a WebSocket
      description: |
        The client sends a `SyncAuthentication` within 10 seconds. The server answers with a `SyncEvent`, and sends
        another after each commit. It closes with status 4401 when the token is invalid or revoked, and with
        4403 when the user is not, or is no longer, a member.
      security: []
      responses:
        '101': { description: The connection is a WebSocket. }

  /assistant/message:
    post:
      operationId: sendAssistantMessage
      summary: Interpret a chat message
      description: Stores nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AssistantRequest' }
      responses:
        '200':
          description: The reply, with an action to confirm or a query for the app to answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantResponse' }
        default: { $ref: '#/components/responses/Error' }

  /photos/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: uploadPhoto
      summary: Store the photo that a contact's or product's `photoId` names
      description: |
        May come before or after the push of the record. A photo is immutable: repeating an upload does nothing.
        More than 10 MB gets 413 `payload_too_large`. A file that is not a JPEG, PNG or WebP image gets
        400 `invalid_image`.
      parameters:
        - $ref: '#/components/parameters/ExpectedBusinessId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [photo]
              properties:
                photo: { type: string, format: binary }
      responses:
        '204': { description: The photo is stored. }
        '429': { $ref: '#/components/responses/RateLimited' }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getPhoto
      summary: Download a photo of the user's business
      responses:
        '200':
          description: The image as it was uploaded.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    ExpectedBusinessId:
      name: businessId
      in: query
      description: The business whose data the client holds. If the user is now in another, the response is 403 `not_a_member`.
      schema: { type: string, format: uuid }

  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    RateLimited:
      description: '`rate_limited`.'
      headers:
        Retry-After:
          description: Seconds until the limit resets.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          enum:
            - invalid_request
            - invalid_email
            - invalid_image
            - invalid_code
            - expired_code
            - unauthorized
            - forbidden
            - not_a_member
            - not_found
            - already_member
            - already_has_business
            - stale_cursor
            - payload_too_large
            - rate_limited
            - internal
        message: { type: string, description: Technical English. The app shows its own text for `code`. }
        field: { type: string }

    # Values

    Name: { type: string, minLength: 1, maxLength: 80, description: Not blank. }
    Text: { type: string, minLength: 1, maxLength: 5000 }
    Decimal: { type: string, pattern: '^\d{1,12}(\.\d{1,4})?$', example: '18.50' }
    Quantity: { type: integer, minimum: 1, maximum: 999999 }
    PointsGoal: { type: integer, minimum: 0, maximum: 999999999 }
    Currency: { type: string, pattern: '^[A-Z]{3}$', description: An ISO 4217 code. }
    TimeZone: { type: string, description: An IANA name or a GMT offset., example: America/Mexico_City }
    Locale:
      type: string
      description: A BCP 47 tag. Any language but Spanish gets English.
      example: es-MX
      x-go-type-skip-optional-pointer: true
    Month: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$', example: 2027-03 }
    Date: { type: string, format: date, description: In the years 1900 to 2999., x-go-type: string }
    DateTime:
      type: string
      format: date-time
      description: Any RFC 3339 value. A pull returns it as a `ServerDateTime`.
    ServerDateTime:
      type: string
      format: date-time
      description: UTC with milliseconds, so that values compare as strings.
      example: '2027-03-10T16:00:00.000Z'
      x-go-type: string
    Role: { type: string, enum: [owner, coowner] }

    # Accounts

    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        locale: { $ref: '#/components/schemas/Locale' }
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, example: '042917' }
    VerifyResponse:
      allOf:
        - $ref: '#/components/schemas/Session'
        - type: object
          required: [token]
          properties:
            token: { type: string }
    Session:
      type: object
      description: '`business` and `role` are null for a user without a business.'
      required: [user, business, role]
      properties:
        user: { $ref: '#/components/schemas/User' }
        business: { nullable: true, allOf: [$ref: '#/components/schemas/Business'] }
        role: { nullable: true, allOf: [$ref: '#/components/schemas/Role'] }
    User:
      type: object
      required: [id, email]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
    CreateBusinessRequest:
      type: object
      required: [name, currency, pointsGoal]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        pointsGoal: { $ref: '#/components/schemas/PointsGoal' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        countryCode: { type: string, pattern: '^[A-Z]{2}$', nullable: true }
    InviteRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
        locale: { $ref: '#/components/schemas/Locale' }

    # Sync

    Entity:
      type: string
      enum:
        - business
        - member
        - contact
        - product
        - stockLot
        - stockAdjustment
        - sale
        - payment
        - consumption
        - interaction
        - appointment
        - reminder
        - partnerPoints
        - messageTemplate
        - chatMessage
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Change' } }
    Change:
      type: object
      # Decoded one by one, so that an invalid change does not fail its batch.
      x-go-type: json.RawMessage
      required: [id, entity, op, payload, editedAt]
      properties:
        id: { type: string, format: uuid, description: The idempotency key. `payload.id` is the record. }
        entity: { $ref: '#/components/schemas/Entity' }
        op: { type: string, enum: [create, update, delete] }
        payload:
          type: object
          additionalProperties: true
          description: |
            Fields of the entity's schema: the whole record for `create`, only `id` for `delete`, and `id` with the
            changed fields for `update`, where null clears a field.
        editedAt: { $ref: '#/components/schemas/DateTime' }
    PushResponse:
      type: object
      required: [results, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/ChangeResult' } }
        serverTime: { $ref: '#/components/schemas/ServerDateTime' }
    ChangeResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { type: string, enum: [applied, rejected] }
        error: { $ref: '#/components/schemas/ChangeError' }
    ChangeError:
      type: object
      required: [code, message]
      properties:
        code: { type: string, enum: [invalid_change, invalid_field, missing_reference, not_found, forbidden] }
        message: { type: string }
        field: { type: string }
    PullResponse:
      type: object
      required: [changes, cursor, hasMore, serverTime]
      properties:
        changes: { type: array, maxItems: 5000, items: { $ref: '#/components/schemas/PulledChange' } }
        cursor: { type: string, description: Opaque. }
        hasMore: { type: boolean }
        serverTime: { $ref: '#/components/schemas/ServerDateTime' }
    PulledChange:
      type: object
      required: [entity, op, payload, editedBy, editedAt]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        op: { type: string, enum: [upsert, delete] }
        payload:
          type: object
          additionalProperties: true
          description: The whole record for `upsert`, and only `id` for `delete`.
          x-go-type: json.RawMessage
        editedBy: { type: string, description: The last editor's email. }
        editedAt: { $ref: '#/components/schemas/ServerDateTime' }
    SyncAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    SyncEvent:
      type: object
      required: [cursor]
      properties:
        cursor: { type: string }

    # Records

    Business:
      type: object
      description: A push can only update it.
      required: [id, name, currency, pointsGoal, notifyTime, restockLeadDays, timeZone, assistantName]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        currency: { $ref: '#/components/schemas/Currency' }
        pointsGoal: { $ref: '#/components/schemas/PointsGoal' }
        notifyTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        restockLeadDays: { type: integer, minimum: 0, maximum: 365 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        countryCode: { type: string, pattern: '^[A-Z]{2}$', nullable: true }
        assistantName: { $ref: '#/components/schemas/Name' }
        createdAt: { type: string, format: date-time, readOnly: true }
    Member:
      type: object
      description: Pulled, never pushed.
      required: [id, email, role, status]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, nullable: true }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        status: { type: string, enum: [invited, active] }
        createdAt: { type: string, format: date-time, readOnly: true }
    Contact:
      type: object
      required: [id, name, type, followUpDays]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        type: { type: string, enum: [client, prospect, partner] }
        followUpDays: { type: integer, minimum: 1, maximum: 3650 }
        phone: { type: string, maxLength: 80, nullable: true }
        notes: { type: string, maxLength: 5000, nullable: true }
        sponsorId: { type: string, format: uuid, nullable: true }
        snoozedUntil: { type: string, format: date, nullable: true }
        rank: { type: string, maxLength: 80, nullable: true }
        photoId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    Product:
      type: object
      description: Archived, never deleted.
      required: [id, name, price, cost, points, daysPerUnit]
      properties:
        id: { type: string, format: uuid }
        name: { $ref: '#/components/schemas/Name' }
        price: { $ref: '#/components/schemas/Decimal' }
        cost: { $ref: '#/components/schemas/Decimal' }
        points: { $ref: '#/components/schemas/Decimal' }
        daysPerUnit: { type: integer, minimum: 0, maximum: 3650 }
        sku: { type: string, maxLength: 80, nullable: true }
        archivedAt: { type: string, format: date-time, nullable: true }
        photoId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    StockLot:
      type: object
      required: [id, productId, quantity, expiresOn, receivedOn]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        quantity: { $ref: '#/components/schemas/Quantity' }
        expiresOn:
          type: string
          format: date
          nullable: true
          description: On or after `receivedOn`, or null for a lot that does not expire.
        receivedOn: { $ref: '#/components/schemas/Date' }
        createdAt: { type: string, format: date-time, readOnly: true }
    StockAdjustment:
      type: object
      required: [id, lotId, reason, qty, date]
      properties:
        id: { type: string, format: uuid }
        lotId: { type: string, format: uuid }
        reason: { type: string, enum: [gift, damaged, expired, count] }
        qty: { type: integer, minimum: 0, maximum: 999999, description: Only a `count` can be 0. }
        date: { $ref: '#/components/schemas/Date' }
        createdAt: { type: string, format: date-time, readOnly: true }
    Sale:
      type: object
      required: [id, contactId, date, source, lines]
      properties:
        id: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        date: { $ref: '#/components/schemas/Date' }
        source: { type: string, enum: [manual, assistant] }
        lines:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/SaleLine' }
        deductsStock: { type: boolean, default: true }
        unpaidAmount: { $ref: '#/components/schemas/Decimal' }
        createdBy: { type: string, format: uuid, readOnly: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    SaleLine:
      type: object
      required: [id, productId, qty, unitPrice, unitCost, points]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
        unitCost: { $ref: '#/components/schemas/Decimal' }
        points: { $ref: '#/components/schemas/Decimal' }
    Payment:
      type: object
      description: '`amount` is greater than 0.'
      required: [id, contactId, amount, date]
      properties:
        id: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        amount: { $ref: '#/components/schemas/Decimal' }
        date: { $ref: '#/components/schemas/Date' }
        createdAt: { type: string, format: date-time, readOnly: true }
    Consumption:
      type: object
      required: [id, productId, qty, date]
      properties:
        id: { type: string, format: uuid }
        productId: { type: string, format: uuid }
        qty: { $ref: '#/components/schemas/Quantity' }
        date: { $ref: '#/components/schemas/Date' }
        createdAt: { type: string, format: date-time, readOnly: true }
    Interaction:
      type: object
      required: [id, contactId, kind, at]
      properties:
        id: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        kind: { type: string, enum: [call, message, visit, note] }
        at: { $ref: '#/components/schemas/DateTime' }
        text: { type: string, maxLength: 5000, nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    Appointment:
      type: object
      required: [id, title, startsAt, status]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/Text' }
        startsAt: { $ref: '#/components/schemas/DateTime' }
        status: { type: string, enum: [scheduled, done, cancelled] }
        contactId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    Reminder:
      type: object
      required: [id, text, dueAt, status]
      properties:
        id: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/Text' }
        dueAt: { $ref: '#/components/schemas/DateTime' }
        status: { type: string, enum: [open, done] }
        contactId: { type: string, format: uuid, nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }
    PartnerPoints:
      type: object
      required: [id, contactId, month, points]
      properties:
        id: { type: string, format: uuid }
        contactId: { type: string, format: uuid }
        month: { $ref: '#/components/schemas/Month' }
        points: { $ref: '#/components/schemas/Decimal' }
        createdAt: { type: string, format: date-time, readOnly: true }
    MessageTemplate:
      type: object
      required: [id, reason, text]
      properties:
        id: { type: string, format: uuid }
        reason:
          type: string
          enum:
            - appointmentToday
            - restockOverdue
            - restockDue
            - prospectFollowUp
            - partnerCheckIn
            - coldClient
            - unpaidBalance
        text: { $ref: '#/components/schemas/Text' }
        createdAt: { type: string, format: date-time, readOnly: true }
    ChatMessage:
      type: object
      description: Private to its user. `proposedAction` and `query` are stored as sent, up to 32 kB each.
      required: [id, role, text, at]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid, readOnly: true }
        role: { type: string, enum: [user, assistant] }
        text: { $ref: '#/components/schemas/Text' }
        at: { $ref: '#/components/schemas/DateTime' }
        proposedAction: { type: object, additionalProperties: true, nullable: true }
        query: { type: object, additionalProperties: true, nullable: true }
        actionStatus: { type: string, enum: [proposed, confirmed, discarded], nullable: true }
        createdAt: { type: string, format: date-time, readOnly: true }

    # Assistant

    AssistantRequest:
      type: object
      description: "`sentAt` defaults to the server's clock, and `timeZone` to the business's."
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        sentAt: { $ref: '#/components/schemas/DateTime' }
    AssistantResponse:
      type: object
      required: [reply]
      properties:
        reply: { type: string }
        proposedAction: { $ref: '#/components/schemas/ProposedAction' }
        query: { $ref: '#/components/schemas/AssistantQuery' }
    ProposedAction:
      description: |
        Several ids mean that the user picks one. `contactName` or `productName` is present when a name matched
        nothing. A null `date` or `time` was not stated.
      oneOf:
        - $ref: '#/components/schemas/SaleAction'
        - $ref: '#/components/schemas/AppointmentAction'
        - $ref: '#/components/schemas/ReminderAction'
      x-go-type: any
    SaleAction:
      type: object
      required: [type, contactIds, date, lines]
      properties:
        type: { type: string, enum: [sale] }
        contactIds: { type: array, items: { type: string, format: uuid } }
        contactName: { type: string }
        date: { $ref: '#/components/schemas/Date' }
        lines: { type: array, items: { $ref: '#/components/schemas/SaleActionLine' } }
    SaleActionLine:
      type: object
      required: [productIds, qty]
      properties:
        productIds: { type: array, items: { type: string, format: uuid } }
        productName: { type: string }
        qty: { $ref: '#/components/schemas/Quantity' }
        unitPrice: { $ref: '#/components/schemas/Decimal' }
    AppointmentAction:
      type: object
      required: [type, contactIds, date, time, title]
      properties:
        type: { type: string, enum: [appointment] }
        contactIds: { type: array, items: { type: string, format: uuid } }
        contactName: { type: string }
        date: { type: string, format: date, nullable: true, x-go-type: string }
        time: { type: string, nullable: true, example: '16:00' }
        title: { type: string }
    ReminderAction:
      type: object
      required: [type, contactIds, date, time, text]
      properties:
        type: { type: string, enum: [reminder] }
        contactIds: { type: array, items: { type: string, format: uuid } }
        contactName: { type: string }
        date: { type: string, format: date, nullable: true, x-go-type: string }
        time: { type: string, nullable: true, example: '16:00' }
        text: { type: string }
    AssistantQuery:
      type: object
      description: A question that the app answers from its local records.
      required: [type]
      properties:
        type: { type: string, enum: [myDay, monthTotals, stock, expiring, lastPurchase, agenda, balances] }
        contactIds: { type: array, items: { type: string, format: uuid } }
        productIds: { type: array, items: { type: string, format: uuid } }
        month: { $ref: '#/components/schemas/Month' }
        date: { $ref: '#/components/schemas/Date' }
