paths:
  /groups:
    get:
      operationId: listGroups
      summary: List the groups in which the user is an active member
      responses:
        '200':
          description: The group documents, in the order joined.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [groups]
                properties:
                  groups: { type: array, items: { $ref: '#/components/schemas/Group' } }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createGroup
      summary: Create a group that the user owns
      description: Refused with `plan_limit_reached` at the plan's group limit.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, membershipId, name, sport, upiId]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                membershipId: { $ref: './common.yaml#/components/schemas/Id' }
                name: { $ref: './common.yaml#/components/schemas/Name' }
                sport: { $ref: './common.yaml#/components/schemas/Sport' }
                upiId: { $ref: './common.yaml#/components/schemas/UpiId' }
                upiQrPayload: { $ref: '#/components/schemas/UpiQrPayload' }
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    get:
      operationId: getGroup
      summary: Get a group with its roster and polls
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    patch:
      operationId: updateGroup
      summary: Change the name or sport (captain), or the UPI ID (owner)
      description: A new `upiId` also replaces the old one in the owner's unsettled games.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              dependentRequired: { upiQrPayload: [upiId] }
              properties:
                name: { $ref: './common.yaml#/components/schemas/Name' }
                sport: { $ref: './common.yaml#/components/schemas/Sport' }
                upiId: { $ref: './common.yaml#/components/schemas/UpiId' }
                upiQrPayload: { $ref: '#/components/schemas/UpiQrPayload' }
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }
    delete:
      operationId: deleteGroup
      summary: Delete a group and everything in it (owner)
      responses:
        '204': { $ref: './common.yaml#/components/responses/NoContent' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/invite-code:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: regenerateInviteCode
      summary: Replace the invite code, which invalidates the old one (captain)
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/transfer:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    post:
      operationId: transferGroup
      summary: Make another member the owner (owner)
      description: Refused with `new_owner_limit_reached` at that member's group limit.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [membershipId, upiId]
              properties:
                membershipId: { $ref: './common.yaml#/components/schemas/Id' }
                upiId: { $ref: './common.yaml#/components/schemas/UpiId' }
                upiQrPayload: { $ref: '#/components/schemas/UpiQrPayload' }
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    UpiQrPayload:
      description: The text of the QR code that `upiId` was read from.
      type: [string, 'null']
      # The capacity of the largest QR code.
      maxLength: 7089
      # No NUL or lone surrogate, which PostgreSQL cannot store.
      pattern: '^[^\x00\p{Cs}]*$'
    Group:
      type: object
      additionalProperties: false
      required:
        [
          id,
          version,
          name,
          sport,
          inviteCode,
          upiId,
          upiQrPayload,
          ownerId,
          isExample,
          createdAt,
          memberships,
          polls,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        version: { type: integer, description: Increases with every change to this document. }
        name: { type: string }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        inviteCode: { type: [string, 'null'], description: Null unless the user is a captain. }
        upiId: { type: string }
        upiQrPayload: { type: [string, 'null'] }
        ownerId: { $ref: './common.yaml#/components/schemas/Id' }
        isExample: { type: boolean }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        memberships:
          description: Includes archived rows, whose names appear in scorecards and dues.
          type: array
          items: { $ref: './members.yaml#/components/schemas/Membership' }
        polls:
          description: Every open poll and the most recently closed, 15 in all, oldest first.
          type: array
          items: { $ref: './polls.yaml#/components/schemas/Poll' }

  responses:
    GroupResponse:
      description: The current group document.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [group]
            properties:
              group: { $ref: '#/components/schemas/Group' }
