paths:
  /groups/{groupId}/guests:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: addGuest
      summary: Add a player without an account to the roster (captain)
      description: Refused with `plan_limit_reached` when the group is full.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, guestName]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                guestName: { $ref: './common.yaml#/components/schemas/Name' }
      responses:
        '200': { $ref: './groups.yaml#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Membership:
      type: object
      additionalProperties: false
      required: [id, userId, name, guestName, role, joinedAt, isArchived]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        userId: { type: [string, 'null'] }
        name: { type: string, description: The user's displayName or the guestName. }
        guestName: { type: [string, 'null'] }
        role: { type: string, enum: [captain, member, guest] }
        joinedAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        isArchived: { type: boolean }
