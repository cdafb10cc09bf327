paths:
  /groups/{groupId}/invites:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: sendInvite
      summary: Invite an address by email (captain)
      description: The mail is queued. The response is the same whether or not the address has an account.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { $ref: './common.yaml#/components/schemas/Email' }
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invites/preview:
    post:
      operationId: previewInvite
      summary: Describe the group that has an invite code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [inviteCode]
              properties:
                inviteCode: { $ref: './common.yaml#/components/schemas/Code' }
      responses:
        '200':
          description: What the user sees before joining.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitePreview' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /invites/join:
    post:
      operationId: joinGroup
      summary: Join the group that has an invite code
      description: |
        `guestId` claims that guest's row, even in a full group. Otherwise a full group is refused
        with `plan_limit_reached`. A removed member is refused with `member_removed`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [inviteCode]
              properties:
                inviteCode: { $ref: './common.yaml#/components/schemas/Code' }
                guestId: { $ref: './common.yaml#/components/schemas/Id' }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    InvitePreview:
      type: object
      additionalProperties: false
      required:
        [
          groupId,
          name,
          sport,
          ownerName,
          playerCount,
          playerNames,
          nextGame,
          isFull,
          membershipStatus,
          guests,
        ]
      properties:
        groupId: { $ref: './common.yaml#/components/schemas/Id' }
        name: { type: string }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        ownerName: { type: string }
        playerCount: { type: integer }
        playerNames:
          description: The first names of the first four players.
          type: array
          items: { type: string }
        nextGame:
          type: [object, 'null']
          additionalProperties: false
          required: [startsAt, isWeekly]
          properties:
            startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
            isWeekly: { type: boolean }
        isFull: { type: boolean }
        membershipStatus: { type: string, enum: [none, active, left, removed] }
        guests:
          description: The rows that the user can claim. Empty unless membershipStatus is none.
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, name, gameCount]
            properties:
              id: { $ref: './common.yaml#/components/schemas/Id' }
              name: { type: string }
              gameCount: { type: integer }
