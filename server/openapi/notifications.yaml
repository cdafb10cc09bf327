paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's inbox, newest first
      parameters:
        - $ref: './common.yaml#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of notifications.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [notifications, nextCursor, unreadCount]
                properties:
                  notifications:
                    type: array
                    items: { $ref: '#/components/schemas/Notification' }
                  nextCursor: { type: [string, 'null'] }
                  unreadCount: { type: integer, description: In the whole inbox. It stops at 100. }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the user's notifications from `firstId` to `lastId` as read
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [firstId, lastId]
              properties:
                firstId: { $ref: '#/components/schemas/NotificationId' }
                lastId: { $ref: '#/components/schemas/NotificationId' }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /me/push-token:
    put:
      operationId: registerPushToken
      summary: Register this phone's push token with PushSender
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [token]
              properties:
                token: { type: string, maxLength: 1024, pattern: '^[!-~]+$' }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    NotificationId:
      description: A newer notification has a higher id.
      type: integer
      minimum: 0
      maximum: 9007199254740991
    NotificationType:
      type: string
      enum:
        - group_invite
        - guest_claimed
        - poll_created
        - game_scheduled
        - game_changed
        - game_cancelled
        - waitlist_promoted
        - rsvp_reminder
        - series_blocked
        - payment_requested
        - payment_reminder
        - payment_claimed
        - scoring_handed_over
        - card_posted
        - scorecard_shared
        - player_of_match
    Notification:
      type: object
      additionalProperties: false
      required:
        [id, type, title, body, groupId, groupName, sport, startsAt, subject, createdAt, isRead]
      properties:
        id: { $ref: '#/components/schemas/NotificationId' }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        groupId: { $ref: './common.yaml#/components/schemas/Id' }
        groupName: { type: string }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        startsAt: { type: [string, 'null'], description: The start of the subject's game. }
        subject:
          description: What the row opens, such as `gameId`, `matchId` or `inviteCode`.
          type: object
          additionalProperties: { type: string }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        isRead: { type: boolean }
